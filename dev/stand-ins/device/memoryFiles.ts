import type { AxiosAdapter } from 'axios';

import type {
  DownloadedFile,
  FileService,
  FileSource,
  PickedFile,
  PickerResult,
  PickerService,
} from '../../../src/services/deviceServices';
import type { ApiStandIn } from '../api/apiStandIn';

/** The pickers, file system and viewer of a MemoryDevice. */
export class MemoryFiles implements PickerService, FileService {
  /** What the next picker returns. The default is a cancellation. */
  pickerResult: PickerResult = { files: [] };
  hasViewer = true;
  readonly openedPickers: FileSource[] = [];
  readonly downloadedNames: string[] = [];
  readonly viewedNames: string[] = [];
  readonly exportedNames: string[] = [];

  constructor(private readonly api: ApiStandIn) {}

  /** Makes the next picker return files with these names. */
  selectFiles(names: string[], sizeBytes = 184 * 1024): void {
    this.pickerResult = {
      files: names.map(name => ({ uri: `memory://${name}`, name, sizeBytes })),
    };
  }

  async pickFiles(source: FileSource): Promise<PickerResult> {
    const result = this.pickerResult;
    this.pickerResult = { files: [] };
    this.openedPickers.push(source);
    return result;
  }

  /** A file has no content here, so the `file` field holds its size. */
  async createUploadForm({ sizeBytes }: PickedFile): Promise<FormData> {
    const form = new FormData();
    form.append('file', String(sizeBytes));
    return form;
  }

  createDownloadAdapter(fileName: string): AxiosAdapter {
    return async config => {
      const response = await this.api.handleRequest(config);
      this.downloadedNames.push(fileName);
      return { ...response, data: `memory://${fileName}` };
    };
  }

  async viewFile({ name }: DownloadedFile): Promise<boolean> {
    if (this.hasViewer) {
      this.viewedNames.push(name);
    }
    return this.hasViewer;
  }

  async exportFile({ name }: DownloadedFile): Promise<boolean> {
    this.exportedNames.push(name);
    return true;
  }

  async deleteLocalFiles(): Promise<void> {
    this.downloadedNames.length = 0;
  }
}
