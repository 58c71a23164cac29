import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colours } from '@/constants/colours';
import { space, TARGET } from '@/constants/layout';

import { Field, inputBox, type FieldWords } from './Field';
import { useFigureType } from './Figure';
import { Inline } from './Layout';
import { fontFor, largestScaleFor, Text } from './Text';

export interface TextFieldProps extends FieldWords, Omit<TextInputProps, 'style'> {
  /** The large number cell, for an amount or a reading. */
  isLarge?: boolean;
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

/** The box's outline and padding, and the gap after its prefix. */
const BOX_MARGINS = 40;

export function TextField({
  label,
  hint,
  error,
  isLarge,
  prefix,
  suffix,
  ...input
}: TextFieldProps) {
  const [isFocused, setFocused] = useState(false);
  const figureType = useFigureType(`${prefix ?? ''}${input.value ?? ''}`, 'amount', BOX_MARGINS);
  const variant = isLarge ? figureType.variant : input.multiline ? 'body' : 'subheading';
  const largestScale = isLarge ? figureType.maxFontSizeMultiplier : largestScaleFor(variant);
  // A line height shifts the text of a one-line input on iOS.
  const { fontFamily, fontSize } = fontFor(input.value, variant);

  return (
    <Field label={label} hint={hint} error={error}>
      <Inline gap="sm" style={[inputBox({ isFocused, hasError: error !== undefined }), styles.box]}>
        {prefix !== undefined && (
          <Text
            variant={isLarge ? 'title' : 'strong'}
            colour="secondary"
            maxFontSizeMultiplier={largestScale}
            style={styles.unit}
          >
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colours.secondary}
          maxFontSizeMultiplier={largestScale}
          // iOS brings a long field out from under the keyboard only if the page does its scrolling.
          scrollEnabled={!input.multiline}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize }, input.multiline && styles.tall]}
        />
        {suffix !== undefined && (
          <Text variant="strong" colour="secondary" style={styles.unit}>
            {suffix}
          </Text>
        )}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.md },
  unit: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingVertical: space.sm,
    color: colours.text,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
});

/** For a `TextInput` in a box of another shape. */
export const bareInput = styles.input;
