import { useOpenDetail } from '../../navigation/useOpenDetail';
import { threadOpened } from '../../store/assistant/slice';
import { useAppDispatch } from '../../store/hooks';

/** Returns a function that opens an empty thread. `suggestions` replace its starter questions. */
export function useOpenNewThread(): (suggestions?: string[]) => void {
  const dispatch = useAppDispatch();
  const openThread = useOpenDetail('Assistant');
  return suggestions => {
    const { payload } = dispatch(threadOpened(suggestions ?? null));
    openThread(payload.threadId);
  };
}
