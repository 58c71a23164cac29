import { formatMoney, type Paise } from '@neeljyot/domain/money';
import type { Fuel, Savings } from '@neeljyot/domain/savings';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Stack, Wrap } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Caption, Text } from '@/components/ui/Text';
import { colours, type Colour } from '@/constants/colours';
import { radius } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

const UNKNOWN = '–';

/** In the footer, so that it stays in sight over the keyboard. */
export function SavingsTotals({ savings }: { savings: Savings | null }) {
  const { t } = useWords();
  if (!savings)
    return (
      <Text aria-live="polite" colour="secondary" maxFontSizeMultiplier={1.4}>
        {t('savings.incomplete')}
      </Text>
    );

  const outcome = savings.yearly < 0 ? 'loss' : 'saving';
  return (
    <Wrap spread aria-live="polite">
      {(['monthly', 'yearly'] as const).map((period) => (
        <Stack key={period} accessible style={styles.total}>
          <Text variant="small" colour="secondary" maxFontSizeMultiplier={1.4}>
            {t(`savings.${outcome}.${period}`)}
          </Text>
          <Text
            variant="heading"
            tone={outcome === 'loss' ? 'red' : 'green'}
            maxFontSizeMultiplier={1.3}
          >
            {formatMoney(Math.abs(savings[period]))}
          </Text>
        </Stack>
      ))}
    </Wrap>
  );
}

interface BarProps {
  label: string;
  cost?: Paise;
  dearest: Paise;
  colour: Colour;
}

function CostBar({ label, cost, dearest, colour }: BarProps) {
  const width = `${(100 * (cost ?? 0)) / dearest}%` as const;
  return (
    <Stack gap="xs" accessible>
      <Wrap spread>
        <Text>{label}</Text>
        <Text variant="strong">{cost === undefined ? UNKNOWN : formatMoney(cost)}</Text>
      </Wrap>
      <View style={styles.bar}>
        <View style={[styles.bar, { width, backgroundColor: colours[colour] }]} />
      </View>
    </Stack>
  );
}

/** It keeps its size while a figure is being retyped, so that the box being typed in stays put. */
export function CostComparison({ savings, fuel }: { savings: Savings | null; fuel: Fuel }) {
  const { t } = useWords();
  const dearest = Math.max(1, savings?.fuelCost ?? 0, savings?.cngCost ?? 0);
  const percent = savings?.fuelCost ? Math.round((100 * savings.monthly) / savings.fuelCost) : 0;

  return (
    <Card>
      <Wrap spread style={styles.heading}>
        <Caption>{t('savings.monthlyCost')}</Caption>
        {percent > 0 && <Pill tone="green" label={t('savings.cheaper', { percent })} />}
        {percent < 0 && <Pill tone="red" label={t('savings.dearer', { percent: -percent })} />}
      </Wrap>
      <CostBar
        label={t(`savings.fuel.${fuel}`)}
        cost={savings?.fuelCost}
        dearest={dearest}
        colour="inputBorder"
      />
      <CostBar
        label={t('common.tabs.cng')}
        cost={savings?.cngCost}
        dearest={dearest}
        colour="brand"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: '46%' },
  heading: { minHeight: 30 },
  bar: { height: 14, borderRadius: radius.round, backgroundColor: colours.tonal },
});
