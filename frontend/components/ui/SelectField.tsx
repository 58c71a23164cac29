import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';

import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

import type { Choice } from './Choices';
import { Field, inputBox, type FieldWords } from './Field';
import { fontFor } from './Text';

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
  return (
    <Field {...words}>
      <View style={[inputBox({ hasError: words.error !== undefined }), styles.box]}>
        <Picker<Value | ''>
          aria-label={words.label}
          prompt={words.label}
          selectedValue={value ?? ''}
          onValueChange={(chosen) => chosen !== '' && onChange(chosen)}
          style={[styles.picker, { fontFamily, fontSize }]}
          itemStyle={{ fontFamily, color: colours.text }}
        >
          {!value && <Picker.Item value="" label={t('common.choose')} />}
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.sm },
  picker: {
    minHeight: 50,
    borderWidth: 0,
    borderRadius: radius.control,
    color: colours.text,
    backgroundColor: colours.card,
  },
});
