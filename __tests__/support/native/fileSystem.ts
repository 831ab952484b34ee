/** A double of @dr.pogodin/react-native-fs, with the errors of its iOS module. */

export type StoredFile = {
  size: number;
  /** Undefined for a file that no decoder can read. */
  durationSec?: number;
};

const files = new Map<string, StoredFile>();

const listPaths = (path: string) =>
  [...files.keys()].filter(key => key === path || key.startsWith(`${path}/`));

const listExistingPaths = (path: string) => {
  const paths = listPaths(path);
  if (paths.length === 0) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return paths;
};

const readFile = (path: string) =>
  files.get(listExistingPaths(path)[0]) as StoredFile;

const movePaths = (sourcePath: string, destinationPath: string) => {
  for (const path of listExistingPaths(sourcePath)) {
    files.set(path.replace(sourcePath, destinationPath), readFile(path));
    files.delete(path);
  }
};

export const fileSystem = {
  DocumentDirectoryPath: '/container/Documents',
  CachesDirectoryPath: '/container/Caches',
  exists: async (path: string) => listPaths(path).length > 0,
  mkdir: async () => {},
  stat: async (path: string) => readFile(path),
  unlink: async (path: string) =>
    listExistingPaths(path).forEach(filePath => files.delete(filePath)),
  // The order of the entries is unspecified.
  readDir: async (directory: string) =>
    listExistingPaths(directory)
      .reverse()
      .map(path => ({
        path,
        name: path.slice(directory.length + 1),
        size: readFile(path).size,
      })),
  moveFile: async (sourcePath: string, destinationPath: string) => {
    if (files.has(destinationPath)) {
      throw new Error('An item with the same name already exists');
    }
    movePaths(sourcePath, destinationPath);
  },
  getFSInfo: async () => ({ freeSpace: disk.getFreeBytes() }),
  uploadFiles: jest.fn(),
  stopUpload: jest.fn(),
  downloadFile: jest.fn(),
};

/** The state behind `fileSystem`. */
export const disk = {
  files,
  capacityBytes: Infinity,
  getFreeBytes: (): number =>
    [...files.values()].reduce(
      (free, file) => free - file.size,
      disk.capacityBytes,
    ),
  moveDocuments: (directory: string) => {
    movePaths(fileSystem.DocumentDirectoryPath, directory);
    fileSystem.DocumentDirectoryPath = directory;
  },
};

beforeEach(() => {
  files.clear();
  disk.capacityBytes = Infinity;
  fileSystem.DocumentDirectoryPath = '/container/Documents';
});
