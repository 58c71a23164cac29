import { StyleSheet, View } from 'react-native';

import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';

import { Wrap } from './Layout';
import { Text } from './Text';

interface Fact {
  label: string;
  value: string;
  isKey?: boolean;
}

/** A few figures, inset in a card. */
export function Facts({ facts }: { facts: Fact[] }) {
  return (
    <Wrap style={styles.facts}>
      {facts.map(({ label, value, isKey }) => (
        <View key={label} accessible style={[styles.fact, isKey && styles.key]}>
          <Text variant="small" colour="secondary">
            {label}
          </Text>
          <Text variant="subheading" colour={isKey ? 'brandText' : 'text'}>
            {value}
          </Text>
        </View>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'stretch' },
  fact: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colours.inset,
  },
  key: { backgroundColor: colours.brandTint },
});
