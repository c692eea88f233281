import { NativeModules, Platform } from 'react-native';

import { FakeAppFilesModule } from './fakes/FakeAppFilesModule';

const FILE = { fileName: 'earthquakes.csv', mimeType: 'text/csv', text: 'place\r\nTōhoku' };

const appFiles = new FakeAppFilesModule();
let receivedFiles;
let isCanceledByUser;

NativeModules.AppFiles = appFiles;
NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  async open(options) {
    const url = Platform.OS === 'ios' ? options.urls[0] : options.url;
    if (!isCanceledByUser) {
      receivedFiles.push({ fileName: url.split('/').at(-1), text: appFiles.textByUrl.get(url) });
    }
    return { success: !isCanceledByUser };
  },
};
const { sharing } = require('@/native/sharing');

describe.each(['android', 'ios'])('shareFile on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    receivedFiles = [];
    isCanceledByUser = false;
  });

  it('gives the chosen app a file with the name and the text', async () => {
    await sharing.shareFile(FILE);

    expect(receivedFiles).toEqual([{ fileName: FILE.fileName, text: FILE.text }]);
  });

  it('resolves when the user cancels', async () => {
    isCanceledByUser = true;

    await expect(sharing.shareFile(FILE)).resolves.toBeUndefined();
  });

  it('rejects when the file cannot be written', async () => {
    jest.spyOn(appFiles, 'writeTemporaryFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(sharing.shareFile(FILE)).rejects.toThrow('ENOSPC');
  });
});
