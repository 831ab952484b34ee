import { createNativeSharing } from '@services/native/sharing';

const mockFiles = new Map<string, string | undefined>();
const mockOpenShareSheet = jest.fn();

jest.mock('react-native-share/lib/commonjs/codegenSpec/NativeRNShare', () => ({
  getConstants: () => ({}),
  open: (options: object) => mockOpenShareSheet(options),
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: async () => {},
  exists: async (path: string) => mockFiles.has(path),
  unlink: async (path: string) => {
    if (!mockFiles.delete(path)) {
      throw new Error('ENOENT');
    }
  },
  writeFile: async (path: string, text: string) => {
    mockFiles.set(path, text);
  },
  copyFile: async (uri: string, destinationPath: string) => {
    const sourcePath = uri.replace('file://', '');
    if (!mockFiles.has(sourcePath)) {
      throw new Error('ENOENT');
    }
    if (mockFiles.has(destinationPath)) {
      throw new Error('An item with the same name already exists');
    }
    mockFiles.set(destinationPath, mockFiles.get(sourcePath));
  },
}));

const RECORDING = {
  uri: 'file:///documents/1.m4a',
  fileName: 'Recording.m4a',
  mimeType: 'audio/mp4',
};

const sharing = createNativeSharing();

const getSharedPath = () =>
  decodeURI(new URL(mockOpenShareSheet.mock.lastCall[0].urls[0]).pathname);

beforeEach(() => {
  mockFiles.clear();
  mockFiles.set('/documents/1.m4a', 'audio');
  mockOpenShareSheet.mockReset();
  mockOpenShareSheet.mockResolvedValue({ success: true, message: 'Mail' });
});

test('shares text as a file', async () => {
  await sharing.shareText({
    text: 'Légère',
    fileName: 'reeds.csv',
    mimeType: 'text/csv',
  });

  expect(mockFiles.get(getSharedPath())).toBe('Légère');
});

test('shares a copy of a file from the caches directory', async () => {
  await sharing.shareFile(RECORDING);

  expect(getSharedPath()).toBe('/caches/shared/Recording.m4a');
  expect(mockFiles.get(getSharedPath())).toBe('audio');
});

test('replaces an earlier copy of the same name', async () => {
  mockFiles.set('/caches/shared/Recording.m4a', 'earlier audio');

  await sharing.shareFile(RECORDING);

  expect(mockFiles.get(getSharedPath())).toBe('audio');
});

test('removes reserved characters from the file name', async () => {
  await sharing.shareFile({ ...RECORDING, fileName: 'Légère A/B #1.m4a' });

  expect(getSharedPath()).toBe('/caches/shared/Légère A B 1.m4a');
});

test('resolves when the share sheet is dismissed', async () => {
  mockOpenShareSheet.mockResolvedValue({ success: false, message: '' });

  await expect(sharing.shareFile(RECORDING)).resolves.toBeUndefined();
});

test('rejects when the file is missing', async () => {
  mockFiles.clear();

  await expect(sharing.shareFile(RECORDING)).rejects.toThrow('ENOENT');
});
