import { formatPrice } from '@neeljyot/domain/bill-lines';
import { FUELS, type Figure } from '@neeljyot/domain/savings';

import { FigureCell } from '@/components/savings/FigureCell';
import { CostComparison, SavingsTotals } from '@/components/savings/SavingsResult';
import { Screen } from '@/components/shell/Screen';
import { RowsCard } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { useSavings } from '@/hooks/cng/use-savings';
import { useWords } from '@/hooks/use-words';

export default function SavingsScreen() {
  const { t } = useWords();
  const { savings, faults, typed, type, fuel, chooseFuel, cardPrice, isAwaitingPrice } =
    useSavings();

  const cell = (figure: Figure) => (
    <FigureCell
      figure={figure}
      label={t(`savings.figure.${figure}`, { fuel: t(`savings.fuel.${fuel}`) })}
      value={typed[figure]}
      fault={figure === 'cngPrice' && isAwaitingPrice ? undefined : faults[figure]}
      onChange={(text) => type(figure, text)}
    />
  );

  return (
    <Screen
      title={t('savings.title')}
      subtitle={t('savings.subtitle')}
      footer={<SavingsTotals savings={savings} />}
    >
      <CostComparison savings={savings} fuel={fuel} />
      <Segmented
        label={t('savings.currentFuel')}
        options={FUELS.map((value) => ({ value, label: t(`savings.fuel.${value}`) }))}
        value={fuel}
        onChange={chooseFuel}
      />
      <RowsCard>
        {cell('dailyKm')}
        {cell('fuelPrice')}
        {cell('fuelMileage')}
      </RowsCard>
      <RowsCard>
        {cell('cngPrice')}
        {cell('cngMileage')}
      </RowsCard>
      <Text variant="small" colour="secondary">
        {cardPrice !== undefined && `${t('savings.cardPrice', { price: formatPrice(cardPrice) })} `}
        {t('savings.method')}
      </Text>
    </Screen>
  );
}
