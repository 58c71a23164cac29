import { DAYS_TO_ERASE } from '@neeljyot/domain/contracts/people';

import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/use-words';

const TOPICS = [
  ['kept', 'folder-open-outline'],
  ['seen', 'eye-outline'],
  ['payments', 'card-outline'],
  ['location', 'location-outline'],
  ['phone', 'phone-portrait-outline'],
  ['others', 'share-social-outline'],
  ['choices', 'options-outline'],
] as const;

export default function PrivacyScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('settings.privacy.title')} subtitle={t('settings.privacy.subtitle')}>
      {TOPICS.map(([topic, icon]) => (
        <Card key={topic}>
          <Inline>
            <LeadingBadge name={icon} size={40} />
            <Text role="heading" aria-level={2} variant="subheading">
              {t(`settings.privacy.topics.${topic}.title`)}
            </Text>
          </Inline>
          <Text>{t(`settings.privacy.topics.${topic}.body`, { days: DAYS_TO_ERASE })}</Text>
        </Card>
      ))}
    </Screen>
  );
}
