import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../platform/Files';

export const deviceFiles: Files = {
  async pickFile() {
    // Log files have no registered MIME type, so the picker must offer every file.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  createExport(fileName, mimeType) {
    const file = new File(Paths.cache, 'exports', fileName);
    file.create({ intermediates: true, overwrite: true });
    return {
      appendBytes: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },

  async saveToPickedDirectory(fileName, mimeType, bytes) {
    // The picker reports a cancel as a rejection, with a different code on each platform.
    const directory = await Directory.pickDirectoryAsync().catch(() => undefined);
    directory?.createFile(fileName, mimeType).write(bytes);
    return directory !== undefined;
  },

  async readFile(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : undefined;
  },

  writeFile(path, bytes) {
    // A failed write must not destroy the previous content.
    const temporaryFile = new File(Paths.document, `${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    temporaryFile.moveSync(new File(Paths.document, path), { overwrite: true });
  },

  deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};
