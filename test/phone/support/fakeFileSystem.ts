/** File contents by path. */
export const storedFiles = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem() {
  storedFiles.clear();
  directories.clear();
}

function writeFile(path: string, contents: string) {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: the directory of ${path} does not exist`);
  }
  storedFiles.set(path, contents);
}

/** The native module of react-native-fs. Where the platforms differ, it follows the stricter one. */
export const fakeFileSystem = {
  RNFSDocumentDirectoryPath: '/documents',
  RNFSCachesDirectoryPath: '/caches',
  RNFSMainBundlePath: '/Katori.app',
  addListener() {},
  removeListeners() {},

  exists: async (path: string) => storedFiles.has(path) || directories.has(path),
  mkdir: async (path: string) => directories.add(path),
  readFile: async (path: string) => Buffer.from(storedFiles.get(path)!).toString('base64'),
  writeFile: async (path: string, base64: string) =>
    writeFile(path, Buffer.from(base64, 'base64').toString()),

  async moveFile(sourcePath: string, path: string) {
    if (!storedFiles.has(sourcePath) || storedFiles.has(path)) {
      throw new Error(`Cannot move ${sourcePath} to ${path}`);
    }
    writeFile(path, storedFiles.get(sourcePath)!);
    storedFiles.delete(sourcePath);
  },

  async unlink(path: string) {
    if (!storedFiles.delete(path) && !directories.delete(path)) {
      throw new Error(`ENOENT: ${path} does not exist`);
    }
    [...storedFiles.keys()]
      .filter(filePath => filePath.startsWith(`${path}/`))
      .forEach(filePath => storedFiles.delete(filePath));
  },

  downloadFile: jest.fn(async ({ toFile }) => {
    writeFile(toFile, 'downloaded photo');
    return { statusCode: 200 };
  }),
};

export function readStoredFile(file?: { uri: string }) {
  return storedFiles.get(file!.uri.slice('file://'.length));
}
