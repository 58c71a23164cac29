import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Stack } from '@/components/ui/Layout';
import { colours } from '@/constants/colours';
import { EMERGENCY_BUTTON_SIZE, space } from '@/constants/layout';

import { Frame, type FrameProps } from './Frame';

/** What every scrolling body has: the gutter, room for the emergency button, and pull to refresh. */
export function useScrollingBody(isRefreshable: boolean) {
  const queryClient = useQueryClient();
  const [isRefreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    void queryClient.refetchQueries({ type: 'active' }).then(() => setRefreshing(false));
  };
  return {
    contentContainerStyle: styles.content,
    // So that a keyboard can scroll a screen that has no controls.
    tabIndex: 0 as const,
    keyboardShouldPersistTaps: 'handled' as const,
    refreshControl: isRefreshable ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        colors={[colours.brand]}
        tintColor={colours.brand}
      />
    ) : undefined,
  };
}

/** A scrolling screen. Its children are spaced as cards. */
export function Screen({
  children,
  isRefreshable = false,
  ...frame
}: FrameProps & { isRefreshable?: boolean }) {
  const body = useScrollingBody(isRefreshable);
  return (
    <Frame {...frame}>
      {/* Each step of a form starts at its top. */}
      <ScrollView key={frame.step?.number} {...body}>
        {children}
      </ScrollView>
    </Frame>
  );
}

interface ListProps<Item> extends FrameProps {
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A screen that ends in a list of any length. Its children stand above the list. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  children,
  ...frame
}: ListProps<Item>) {
  const body = useScrollingBody(true);
  return (
    <Frame {...frame}>
      <FlatList
        {...body}
        contentContainerStyle={[body.contentContainerStyle, styles.list]}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={<Stack gap="md">{children}</Stack>}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: EMERGENCY_BUTTON_SIZE + 2 * space.md,
  },
  list: { gap: space.sm },
});
