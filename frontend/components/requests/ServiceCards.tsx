import type { FeeQuote, ServiceRequest } from '@neeljyot/domain/contracts/requests';
import { formatMoney } from '@neeljyot/domain/money';
import { labelIn } from '@neeljyot/domain/rates';
import { isOpen } from '@neeljyot/domain/requests';
import type { RequestType } from '@neeljyot/domain/vocabulary';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LeadingBadge } from '@/components/ui/Icon';
import { Inline, Stack, WithButton } from '@/components/ui/Layout';
import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { REQUEST_ICONS } from '@/constants/request-looks';
import { requestHref, requestsQuery } from '@/hooks/requests/use-requests';
import { useWords } from '@/hooks/use-words';

import { Preparations } from './Preparations';

interface CardProps {
  quote: FeeQuote;
  /** The request for this service that is already under way. */
  open: ServiceRequest | undefined;
  onChoose: (type: RequestType) => void;
}

function ServiceCard({ quote: { type, fee, feeLines }, open, onChoose }: CardProps) {
  const { t, language } = useWords();
  const service = t(`common.requestType.${type}`);
  const [, tax] = feeLines;
  return (
    <Card>
      <Inline>
        <LeadingBadge name={REQUEST_ICONS[type]} />
        <Text role="heading" aria-level={2} variant="subheading">
          {service}
        </Text>
      </Inline>
      <Text>{t(`requests.service.${type}.work`)}</Text>
      <Stack gap="xs">
        <Text variant="smallStrong" colour="secondary">
          {t('requests.prepare')}
        </Text>
        <Preparations type={type} variant="small" />
      </Stack>
      <WithButton
        button={
          open ? (
            <Button
              kind="tonal"
              label={t('requests.seeOpen')}
              spokenLabel={`${t('requests.seeOpen')}: ${service}`}
              onPress={() => router.navigate(requestHref(open))}
            />
          ) : (
            <Button
              label={t('requests.choose')}
              spokenLabel={`${t('requests.choose')}: ${service}`}
              onPress={() => onChoose(type)}
            />
          )
        }
      >
        <Stack accessible>
          <Text variant="heading">{fee > 0 ? formatMoney(fee) : t('requests.free')}</Text>
          {tax && (
            <Text variant="small" colour="secondary">
              {t('requests.includesTax', {
                amount: formatMoney(tax.amount),
                tax: labelIn(tax, language),
              })}
            </Text>
          )}
        </Stack>
      </WithButton>
    </Card>
  );
}

interface Props extends Pick<CardProps, 'onChoose'> {
  customerNo: string;
  quotes: FeeQuote[];
}

export function ServiceCards({ customerNo, quotes, onChoose }: Props) {
  const { t } = useWords();
  const requests = useQuery(requestsQuery(customerNo)).data ?? [];
  const open = requests.filter(isOpen);

  if (quotes.length === 0) {
    return (
      <Message
        icon="construct-outline"
        title={t('requests.noServices')}
        body={t('requests.noServicesBody')}
      />
    );
  }
  return quotes.map((quote) => (
    <ServiceCard
      key={quote.type}
      quote={quote}
      open={open.find(({ type }) => type === quote.type)}
      onChoose={onChoose}
    />
  ));
}
