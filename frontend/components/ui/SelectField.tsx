import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

import type { Choice } from './Choices';
import { Field, inputBox, type FieldWords } from './Field';
import { Icon } from './Icon';
import { fontFor, Text } from './Text';
import { Touchable } from './Touchable';

/** On iOS the picker is a tall wheel, which a thumb that scrolls the form would turn unawares. */
function Folded(props: { label: string; chosen: string; children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!isOpen);
  };
  return (
    <>
      <Touchable
        aria-label={props.label}
        aria-valuetext={props.chosen}
        aria-expanded={isOpen}
        onPress={toggle}
        style={styles.fold}
      >
        <Text>{props.chosen}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} colour="secondary" />
      </Touchable>
      {isOpen && props.children}
    </>
  );
}

interface Props<Value> extends FieldWords {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of many, through the platform's own picker. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...words
}: Props<Value>) {
  const { t } = useWords();
  const { fontFamily, fontSize } = fontFor(words.label, 'body');
  const chosenLabel = options.find((option) => option.value === value)?.label;
  const picker = (
    <Picker<Value | ''>
      // On a phone the library passes on no `aria-label`.
      accessibilityLabel={words.label}
      prompt={words.label}
      selectedValue={value ?? ''}
      onValueChange={(chosen) => chosen !== '' && onChange(chosen)}
      style={[styles.picker, { fontFamily, fontSize }]}
      itemStyle={{ fontFamily, color: colours.text }}
    >
      {/* It stays after a choice: were it to go, the wheel would jump by a row. */}
      <Picker.Item value="" label={t('common.choose')} enabled={!value} />
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <Field {...words}>
      <View style={[inputBox({ hasError: words.error !== undefined }), styles.box]}>
        {Platform.OS === 'ios' ? (
          <Folded label={words.label} chosen={chosenLabel ?? t('common.choose')}>
            {picker}
          </Folded>
        ) : (
          picker
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.sm },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  picker: {
    minHeight: 50,
    borderWidth: 0,
    borderRadius: radius.control,
    color: colours.text,
    backgroundColor: colours.card,
  },
});
