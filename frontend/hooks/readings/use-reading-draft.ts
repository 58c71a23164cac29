import type { IsoDate } from '@neeljyot/domain/dates';

import { useDraftPhoto } from '@/hooks/photos/use-photos';
import { useDraft } from '@/hooks/use-draft';

export const READING_FORM = 'reading';

interface Values {
  typed: string;
  typedOn: IsoDate | null;
  photo: string | null;
  highConfirmed: boolean;
}

const BLANK: Values = { typed: '', typedOn: null, photo: null, highConfirmed: false };

export function useReadingDraft(customerNo: string) {
  const draft = useDraft(READING_FORM, customerNo, BLANK);
  const photo = useDraftPhoto(draft.values.photo);
  return {
    ...draft,
    uploadPhoto: photo.upload,
    discard: () => {
      photo.discard();
      draft.discard();
    },
  };
}
