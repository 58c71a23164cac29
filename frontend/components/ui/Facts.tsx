import { StyleSheet, View } from 'react-native';

import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';

import { Figure } from './Figure';
import { Wrap } from './Layout';
import { Text } from './Text';

const INSET = 10;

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
          <Figure variant="subheading" beside={2 * INSET} colour={isKey ? 'brandText' : 'text'}>
            {value}
          </Figure>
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
    paddingHorizontal: INSET,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colours.inset,
  },
  key: { backgroundColor: colours.brandTint },
});
