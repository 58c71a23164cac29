import type { FileStore } from '@/lib/ports/file-store';

const open = () => caches.open('files');
const urlOf = (path: string) => `/${path.split('/').map(encodeURIComponent).join('/')}`;

async function savedPaths(): Promise<string[]> {
  const requests = await (await open()).keys();
  return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
}

async function blobAt(path: string): Promise<Blob> {
  const response = await (await open()).match(urlOf(path));
  if (!response) throw new Error('No such file');
  return response.blob();
}

const uriOf = async (path: string) => URL.createObjectURL(await blobAt(path));

/** Files in the browser's Cache Storage. Sharing one downloads it. */
export const cachedFiles: FileStore = {
  async save(path, bytes, mimeType) {
    await (await open()).put(urlOf(path), new Response(new Blob([bytes], { type: mimeType })));
    return uriOf(path);
  },
  find: (path) => uriOf(path).catch(() => null),
  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
  async share(path) {
    const link = document.createElement('a');
    link.href = await uriOf(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
  folders: async () => [...new Set((await savedPaths()).map((path) => path.replace(/\/.*/, '')))],
  list: async (folder) => (await savedPaths()).filter((path) => path.startsWith(`${folder}/`)),
  async remove(path) {
    const doomed = (await savedPaths()).filter((saved) => `${saved}/`.startsWith(`${path}/`));
    for (const saved of doomed) await (await open()).delete(urlOf(saved));
  },
  removeTemporary: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
};
