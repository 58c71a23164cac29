import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import { useWords } from '@/hooks/use-words';
import { describeError } from '@/lib/api/errors';
import { obtain, type Issued } from '@/lib/documents';
import { showError } from '@/lib/toast';

/** The phone's copy of a document, brought up to date each time it is opened. */
export function useDocument(document: Issued) {
  const { files } = useServices();
  const { language } = useWords();
  const query = useQuery({
    queryKey: [document.folder, 'document', document.name, language],
    queryFn: () => obtain(files, document, language),
    gcTime: 0,
    // Coming back from the share sheet must not lose the reader's place.
    refetchOnWindowFocus: false,
  });
  const copy = query.isError ? undefined : query.data;
  const share = () => {
    if (!copy) return;
    files
      .share(copy.path, copy.mimeType)
      .catch((error: unknown) => showError(describeError(error)));
  };
  return { query, copy, share };
}

/** Shares a document that is not open. */
export function useShareDocument() {
  const { files } = useServices();
  const { language } = useWords();
  return useMutation({
    async mutationFn(document: Issued) {
      const { path, mimeType } = await obtain(files, document, language);
      await files.share(path, mimeType);
    },
  });
}
