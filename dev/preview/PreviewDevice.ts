import type { SharedFile } from '@/services/device';

import { FakeDevice } from '../fakes/FakeDevice';

/** Also downloads each shared file, so that its content can be opened. */
export class PreviewDevice extends FakeDevice {
  override async shareFile(file: SharedFile): Promise<void> {
    await super.shareFile(file);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file.text], { type: file.mimeType }));
    link.download = file.fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  }
}
