/* eslint-disable @typescript-eslint/require-await -- expo-file-system is synchronous, and the port is not */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore } from '@/lib/ports/file-store';

const root = () => new Directory(Paths.document, 'private');
const fileAt = (path: string) => new File(root(), path);

export const documentFiles: FileStore = {
  async save(path, bytes) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(bytes);
    } catch (error) {
      // A full disk must not leave half a file to be found later.
      file.delete();
      throw error;
    }
    return file.uri;
  },
  find: async (path) => (fileAt(path).exists ? fileAt(path).uri : null),
  read: (path) => fileAt(path).bytes(),
  share: (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType }),
  folders: async () =>
    root().exists
      ? root()
          .list()
          .map(({ name }) => name)
      : [],
  list: async (folder) =>
    new Directory(root(), folder)
      .list()
      .filter((entry) => entry instanceof File)
      .sort((a, b) => (a.modificationTime ?? 0) - (b.modificationTime ?? 0))
      .map(({ name }) => `${folder}/${name}`),
  async remove(path) {
    const entry = path.includes('/') ? fileAt(path) : new Directory(root(), path);
    if (entry.exists) entry.delete();
  },
  async removeTemporary(uri) {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  },
};
