import { categoryNamed, kindFor, type ComplaintCategory } from '@neeljyot/domain/complaints';

import { useDraftPhoto } from '@/hooks/photos/use-photos';
import { useDraft } from '@/hooks/use-draft';
import { useWords } from '@/hooks/use-words';
import type { ComplaintStart } from '@/lib/complaint-links';
import { useDrafts } from '@/stores/drafts';

export interface Answers {
  start: ComplaintStart;
  category: ComplaintCategory | null;
  stationId: string | null;
  text: string;
  photo: string | null;
}

const FORM = 'complaint';

const holdsWork = ({ text, photo }: Answers) => text.trim() !== '' || photo !== null;

/**
 * Each way into the form has a draft of its own, so asking for help with a payment can neither
 * overwrite a half-written complaint about the meter nor be mixed up with it.
 */
export function useComplaintDraft(start: ComplaintStart) {
  const { t } = useWords();
  const { customerNo = null, category, about, stationId = null, reading } = start;
  const name = [FORM, category, about, stationId, reading].join(':');
  const draft = useDraft<Answers>(name, customerNo, {
    start,
    category: categoryNamed(kindFor(customerNo), category),
    stationId,
    text: reading ? t('complaints.lowReading', { reading }) : '',
    photo: null,
  });
  const photo = useDraftPhoto(draft.values.photo);

  return {
    ...draft,
    name,
    customerNo,
    holdsWork: draft.isSaved && holdsWork(draft.values),
    // The first change saves every answer, so that the list can show the draft and lead back to it.
    change: (changes: Partial<Answers>) =>
      draft.change({ ...(!draft.isSaved && draft.values), ...changes }),
    uploadPhoto: photo.upload,
    discard: () => {
      photo.discard();
      draft.discard();
    },
  };
}

export function useUnsentComplaints(customerNo: string | null) {
  const drafts = useDrafts(({ byName }) => byName);
  return Object.entries(drafts)
    .filter(([name, draft]) => name.startsWith(FORM) && draft.customerNo === customerNo)
    .flatMap(([name, { values }]) => ('start' in values ? { name, ...(values as Answers) } : []))
    .filter(holdsWork);
}
