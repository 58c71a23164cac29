import type { ChartUnit } from '@neeljyot/domain/consumption/figures';

import { Segmented } from '@/components/ui/Choices';
import { useWords } from '@/hooks/use-words';
import { usePreferences } from '@/stores/preferences';

export const useChartUnit = () => usePreferences(({ chartUnit }) => chartUnit);

const remember = (chartUnit: ChartUnit) => void usePreferences.setState({ chartUnit });

export function UnitToggle() {
  const { t } = useWords();
  return (
    <Segmented
      label={t('consumption.unit.label')}
      options={[
        { value: 'scm', label: t('consumption.unit.scm') },
        { value: 'rupees', label: '₹', spokenLabel: t('consumption.unit.rupees') },
      ]}
      value={useChartUnit()}
      onChange={remember}
    />
  );
}
