import { useState } from 'react';

import { ApplicantStep, PremisesStep } from '@/components/connections/ApplicationSteps';
import { ConsentStep } from '@/components/connections/ConsentStep';
import { useWords } from '@/hooks/use-words';

export default function NewConnectionScreen() {
  const { t } = useWords();
  const [number, setNumber] = useState(1);
  const header = {
    title: t('connections.title'),
    step: { number, of: 3 },
    onBack: number > 1 ? () => setNumber(number - 1) : undefined,
  };
  if (number === 1) return <ApplicantStep {...header} onDone={() => setNumber(2)} />;
  if (number === 2) return <PremisesStep {...header} onDone={() => setNumber(3)} />;
  return <ConsentStep {...header} />;
}
