const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');

/** The used part of react-native-fs, on real files. A test creates and deletes `CachesDirectoryPath`. */
exports.createFakeFileSystem = () => ({
  CachesDirectoryPath: path.join(os.tmpdir(), `loomplan cache ${process.pid}`),
  mkdir: (directory) => fs.mkdir(directory, { recursive: true }),
  moveFile: fs.rename,
  readFile: fs.readFile,
  stat: fs.stat,
  unlink: (entryPath) => fs.rm(entryPath, { recursive: true }),
  writeFile: fs.writeFile,
});
