import {
  TabBarLayoutCallbackContext,
  TabBarLayoutContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

const TABS = [
  { route: '(home)', label: 'common.tabs.home', icon: 'home-outline' },
  { route: 'cng', label: 'common.tabs.cng', icon: 'car-outline' },
  { route: 'information', label: 'common.tabs.information', icon: 'information-circle-outline' },
  { route: 'settings', label: 'common.tabs.settings', icon: 'settings-outline' },
] as const;

/** Zero on a screen outside the tabs. */
export const useTabBarHeight = () => use(TabBarLayoutContext)?.height ?? 0;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWords();
  const reportLayout = use(TabBarLayoutCallbackContext);

  return (
    <View role="navigation" onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ route: name, label, icon }) => {
          const route = state.routes.find((each) => each.name === name);
          if (!route) return null;
          const isCurrent = route === state.routes[state.index];
          const colour = isCurrent ? 'brandText' : 'secondary';
          const open = () => {
            // A tab's own stack hears this, and goes back to its first screen on a second tap.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isCurrent) navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.lozenge, isCurrent && styles.lit]}>
                <Icon name={icon} size={24} colour={colour} />
              </View>
              <Text variant="tag" colour={colour} maxFontSizeMultiplier={1.3}>
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
  lozenge: {
    paddingHorizontal: space.lg,
    paddingVertical: 3,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  lit: { backgroundColor: colours.brandTint },
});
