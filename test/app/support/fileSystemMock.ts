/** An in-memory @dr.pogodin/react-native-fs. Downloads get `fetchResponse`'s `{statusCode, body}`. */
export const files = new Map();
export const fetchResponse = jest.fn();

function listPathsUnder(prefix) {
  return [...files.keys()].filter(
    path => path === prefix || path.startsWith(`${prefix}/`),
  );
}

export const fileSystemMock = {
  DocumentDirectoryPath: '/documents',
  mkdir: async () => {},
  exists: async path => listPathsUnder(path).length > 0,
  read: async (path, length) => files.get(path).slice(0, length),
  readDir: async directory =>
    listPathsUnder(directory).map(path => ({
      path,
      name: path.slice(directory.length + 1),
    })),
  unlink: async path =>
    listPathsUnder(path).forEach(match => files.delete(match)),
  moveFile: async (from, to) => files.set(to, files.get(from)).delete(from),
  downloadFile({ toFile }) {
    const response = fetchResponse();
    files.set(toFile, response.body);
    return { promise: Promise.resolve(response) };
  },
};
