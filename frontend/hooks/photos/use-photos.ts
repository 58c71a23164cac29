import { getPhoto, uploadPhoto } from '@neeljyot/domain/contracts/photos';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import { call, download } from '@/lib/api/client';
import { JPEG } from '@/lib/photos';
import { folderFor } from '@/lib/private-data';

/** What a form does with the path that its `PhotoField` gave it. */
export function useDraftPhoto(path: string | null) {
  const { files } = useServices();
  return {
    /** Answers the `photoId` to send. It is the same on every try, as an idempotency key needs. */
    upload: async () => {
      if (path === null || (await files.find(path)) === null) return undefined;
      return (await call(uploadPhoto, { body: await files.read(path) })).id;
    },
    discard: () => void (path !== null && files.remove(path)),
  };
}

/** The URI that shows a kept photo, once it is found. */
export function useKeptPhoto(path: string | null, customerNo: string | null) {
  const { files } = useServices();
  return useQuery({
    queryKey: [folderFor(customerNo), 'kept-photo', path],
    queryFn: path === null ? skipToken : () => files.find(path),
    staleTime: 'static',
  }).data;
}

/** The URI of a photo that was sent. It is downloaded once, and then shows offline too. */
export function useSentPhoto(id: string, customerNo: string | null) {
  const { files } = useServices();
  const path = `${folderFor(customerNo)}/${id}.jpg`;
  return useQuery({
    queryKey: [folderFor(customerNo), 'sent-photo', id],
    queryFn: async () =>
      (await files.find(path)) ??
      files.save(path, await download(getPhoto, { params: { id } }), JPEG),
    staleTime: 'static',
  });
}
