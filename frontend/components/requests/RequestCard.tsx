import type { ServiceRequest } from '@neeljyot/domain/contracts/requests';
import { isOpen } from '@neeljyot/domain/requests';
import { REQUEST_COURSE } from '@neeljyot/domain/tracking';
import { router } from 'expo-router';

import { StepsBar } from '@/components/tracking/StepsBar';
import { Card } from '@/components/ui/Card';
import { Icon, IconBadge } from '@/components/ui/Icon';
import { Inline, Stack, Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { REQUEST_ICONS } from '@/constants/request-looks';
import { useRequestWords } from '@/hooks/requests/use-request-words';
import { requestHref } from '@/hooks/requests/use-requests';
import { useWords } from '@/hooks/use-words';

export function RequestCard({ request }: { request: ServiceRequest }) {
  const { t, dates } = useWords();
  const { day, pill } = useRequestWords(request);
  const { type, status, reference } = request;
  const date = isOpen(request) ? dates.day(day.date) : dates.date(day.date);
  return (
    <Touchable onPress={() => router.navigate(requestHref(request))}>
      <Card>
        <Inline>
          <IconBadge name={REQUEST_ICONS[type]} />
          <Stack fills>
            <Text variant="strong">{t(`common.requestType.${type}`)}</Text>
            <Text variant="small" colour="secondary">
              {t('requests.day.line', { label: day.label, date })}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={20} colour="secondary" />
        </Inline>
        {isOpen(request) && <StepsBar course={REQUEST_COURSE} status={status} />}
        <Wrap spread>
          <Pill {...pill} />
          <Text variant="small" colour="secondary">
            {reference}
          </Text>
        </Wrap>
      </Card>
    </Touchable>
  );
}
