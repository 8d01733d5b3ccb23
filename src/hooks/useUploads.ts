import type { FileSource } from '../services/deviceServices';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { pickAndUpload } from '../store/uploads/sagas';
import { selectUploads } from '../store/uploads/selectors';
import {
  uploadRemoved,
  uploadRequested,
  type Upload,
  type UploadTarget,
} from '../store/uploads/slice';
import { useSagaTask } from './useSagaTask';

/** Returns the uploads for `target`, which continue when the component unmounts. */
export function useUploads(target: UploadTarget) {
  const dispatch = useAppDispatch();
  const uploads = useAppSelector(state => selectUploads(state, target.key));
  const { run } = useSagaTask(pickAndUpload);
  return {
    uploads,
    pickFiles: (source: FileSource, maxCount: number) =>
      run(target, source, maxCount),
    retryUpload: (upload: Upload) => dispatch(uploadRequested(upload)),
    /** Cancels a running upload. The server deletes a message's attachment that is never sent. */
    removeUpload: (upload: Upload) => dispatch(uploadRemoved(upload.id)),
  };
}
