import { Card } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { LabelAndValue } from '@/components/ui/Row';
import { CONNECTION_LOOKS } from '@/constants/connection-looks';
import { useWords } from '@/hooks/use-words';

const STEPS = ['received', 'survey', 'approved', 'installed'] as const;

export function HowItGoes() {
  const { t } = useWords();
  return (
    <Card caption={t('connections.how')}>
      {STEPS.map((step) => (
        <Inline key={step} accessible>
          <LeadingBadge name={CONNECTION_LOOKS[step].icon} size={40} isRound />
          <LabelAndValue
            isStrong
            label={t(`connections.steps.${step}.title`)}
            hint={t(`connections.steps.${step}.body`)}
          />
        </Inline>
      ))}
    </Card>
  );
}
