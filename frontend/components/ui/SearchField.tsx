import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colours } from '@/constants/colours';
import { space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

import { inputBox } from './Field';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { fontFor, largestScaleFor } from './Text';
import { bareInput } from './TextField';
import { Touchable } from './Touchable';

const LONGEST_SEARCH = 80;

interface Props {
  /** Stands in the box until something is typed, so keep it short. */
  label: string;
  value: string;
  onChangeText: (typed: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useWords();
  const [isFocused, setFocused] = useState(false);
  const { fontFamily, fontSize } = fontFor(value || label, 'body');

  return (
    <Inline gap="sm" style={[inputBox({ isFocused }), styles.box]}>
      <Icon name="search-outline" colour="secondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LONGEST_SEARCH}
        maxFontSizeMultiplier={largestScaleFor('body')}
        autoCorrect={false}
        enterKeyHint="search"
        style={[bareInput, { fontFamily, fontSize }]}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('cng.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clear}
        >
          <Icon name="close-circle" colour="secondary" />
        </Touchable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: space.md },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
