import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import type { Entry } from './listing';

const FURTHEST_CHASE_ROWS = 150;
const LAYOUT_PAUSE_MS = 80;

/**
 * Scrolls to a row. Rows differ in height, so one that is not laid out yet is reached in hops,
 * and one that is very far off is left where it is: the footer names the station anyway.
 */
export function useRowFinder(entries: Entry[]) {
  const list = useRef<FlatList<Entry>>(null);
  const nextHop = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(nextHop.current), [entries]);

  const scrollToRow = (index: number) => {
    clearTimeout(nextHop.current);
    if (index >= 0) list.current?.scrollToIndex({ index, animated: false, viewPosition: 0.1 });
  };

  const hopTowards = (miss: { index: number; highestMeasuredFrameIndex: number }) => {
    if (miss.index - miss.highestMeasuredFrameIndex > FURTHEST_CHASE_ROWS) return;
    scrollToRow(miss.highestMeasuredFrameIndex);
    nextHop.current = setTimeout(() => scrollToRow(miss.index), LAYOUT_PAUSE_MS);
  };

  return { list, scrollToRow, hopTowards };
}
