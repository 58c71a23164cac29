import { COMPLAINT_CATEGORIES, kindFor, type ComplaintCategory } from '@neeljyot/domain/complaints';
import { useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { RowsCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Row';
import { CATEGORY_ICONS } from '@/constants/complaint-looks';
import { useComplaintForm } from '@/hooks/complaints/use-complaint-form';
import { useWords } from '@/hooks/use-words';
import type { ComplaintStart } from '@/lib/complaint-links';

import { DetailsStep } from './DetailsStep';
import { CallFirst } from './GasLeak';
import { StationStep } from './StationStep';

type Step = 'category' | 'callFirst' | 'details' | 'station';

/** A category, then the details. A draft, or a way in that knows the category, starts at those. */
export function NewComplaint({ start, subtitle }: { start: ComplaintStart; subtitle: string }) {
  const { t } = useWords();
  const form = useComplaintForm(start);
  const { draft } = form;
  const { category } = form.answers;
  const [first] = useState<Step>(
    category && (draft.holdsWork || start.category) ? 'details' : 'category',
  );
  const [step, setStep] = useState(first);
  const header = {
    title: t('complaints.new'),
    subtitle,
    onBack: step === first ? undefined : () => setStep(first),
  };

  const chooseCategory = (chosen: ComplaintCategory) => {
    draft.change({ category: chosen });
    setStep(chosen === 'gas_leak' ? 'callFirst' : 'details');
  };
  const chooseStation = (stationId: string | null) => {
    draft.change({ stationId });
    setStep('details');
  };

  if (step === 'callFirst')
    return <CallFirst onBack={() => setStep('category')} onWrite={() => setStep('details')} />;
  if (step === 'station')
    return <StationStep onChoose={chooseStation} onBack={() => setStep('details')} />;
  if (step === 'details' && category)
    return <DetailsStep {...header} form={form} category={category} onChange={setStep} />;

  return (
    <Screen {...header}>
      <RowsCard caption={t('complaints.question')}>
        {COMPLAINT_CATEGORIES[kindFor(draft.customerNo)].map((each) => (
          <LinkRow
            key={each}
            icon={CATEGORY_ICONS[each]}
            tone={each === 'gas_leak' ? 'red' : undefined}
            label={t(`complaints.category.${each}`)}
            onPress={() => chooseCategory(each)}
          />
        ))}
      </RowsCard>
    </Screen>
  );
}
