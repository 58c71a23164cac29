import { useState } from 'react';

import { ApplicantStep, PremisesStep } from '@/components/connections/ApplicationSteps';
import { ConsentStep } from '@/components/connections/ConsentStep';
import { useApplicationDraft, type Details } from '@/hooks/connections/use-application-form';
import { useWords } from '@/hooks/use-words';

export default function NewConnectionScreen() {
  const { t } = useWords();
  const [number, setNumber] = useState(1);
  const draft = useApplicationDraft();
  const next = (clean: Partial<Details>) => {
    draft.change(clean);
    setNumber(number + 1);
  };

  const header = {
    title: t('connections.title'),
    step: { number, of: 3 },
    onBack: number > 1 ? () => setNumber(number - 1) : undefined,
  };
  if (number === 1) return <ApplicantStep {...header} onDone={next} />;
  if (number === 2) return <PremisesStep {...header} onDone={next} />;
  return <ConsentStep {...header} />;
}
