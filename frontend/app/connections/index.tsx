import { router } from 'expo-router';

import { ApplicationCard } from '@/components/connections/ApplicationCard';
import { HowItGoes } from '@/components/connections/HowItGoes';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { LinkRow } from '@/components/ui/Row';
import { useWords } from '@/hooks/use-words';
import { useApplications } from '@/stores/applications';

export default function ConnectionsScreen() {
  const { t } = useWords();
  const applications = useApplications(({ known }) => known);
  return (
    <Screen
      title={t('connections.title')}
      isRefreshable
      footer={
        <Button
          label={t('connections.apply')}
          onPress={() => router.navigate('/connections/new')}
        />
      }
    >
      {applications.map((known) => (
        <ApplicationCard key={known.application.refNo} known={known} />
      ))}
      {applications.length === 0 && (
        <Message
          icon="flame-outline"
          title={t('connections.offer')}
          body={t('connections.offerBody')}
        />
      )}
      <HowItGoes />
      <RowsCard>
        <LinkRow
          icon="search-outline"
          label={t('connections.track.title')}
          hint={t('connections.track.hint')}
          onPress={() => router.navigate('/connections/track')}
        />
      </RowsCard>
    </Screen>
  );
}
