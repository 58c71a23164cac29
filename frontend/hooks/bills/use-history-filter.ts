import { historyYears, type FinancialYear } from '@neeljyot/domain/financial-year';
import { router, useLocalSearchParams } from 'expo-router';

import { useToday } from '@/hooks/use-today';

export const HISTORY_TABS = ['bills', 'payments'] as const;
type Tab = (typeof HISTORY_TABS)[number];

/** The tab and the year live in the address, so a reload or a link keeps them. */
export function useHistoryFilter() {
  const asked = useLocalSearchParams<{ tab?: string; fy?: string }>();
  const years = historyYears(useToday());
  return {
    years,
    fy: years.find((year) => String(year) === asked.fy) ?? years[0],
    tab: HISTORY_TABS.find((tab) => tab === asked.tab) ?? HISTORY_TABS[0],
    choose: (change: { tab: Tab } | { fy: FinancialYear }) => router.setParams(change),
  };
}
