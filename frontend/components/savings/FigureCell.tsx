import { formatNumber } from '@neeljyot/domain/numbers';
import { LARGEST, nudged, type Figure, type FigureFault } from '@neeljyot/domain/savings';
import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { FieldError, inputBox } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack, Wrap } from '@/components/ui/Layout';
import { fontFor, largestScaleFor, Text } from '@/components/ui/Text';
import { bareInput } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { colours } from '@/constants/colours';
import { radius, space, TARGET } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

const WIDTHS = { label: 104, number: 80 };

interface Props {
  figure: Figure;
  label: string;
  value: string;
  fault?: FigureFault;
  onChange: (typed: string) => void;
}

/** A number to type, or to step with − and +. It moves under its label when the two do not fit. */
export function FigureCell({ figure, label, value, fault, onChange }: Props) {
  const { t } = useWords();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setFocused] = useState(false);
  const { fontFamily, fontSize } = fontFor(value, 'subheading');
  const unit = t(`savings.unit.${figure}`);
  const error = fault && t(`savings.fault.${fault}`, { most: formatNumber(LARGEST[figure]) });
  const step = figure === 'dailyKm' ? 5 : 1;

  const key = (by: number) => (
    <Touchable
      aria-label={t(by < 0 ? 'savings.less' : 'savings.more', { label })}
      onPress={() => onChange(nudged(figure, value, by))}
      style={styles.key}
    >
      <Icon name={by < 0 ? 'remove' : 'add'} />
    </Touchable>
  );

  return (
    <Stack gap="xs" style={styles.cell}>
      <Wrap>
        <Stack style={[styles.label, { flexBasis: WIDTHS.label * fontScale }]}>
          <Text variant="strong">{label}</Text>
          <Text variant="small" colour="secondary">
            {unit}
          </Text>
        </Stack>
        <Inline
          gap="xs"
          style={[styles.stepper, { flexBasis: 2 * TARGET + WIDTHS.number * fontScale }]}
        >
          {key(-step)}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? unit}
            value={value}
            onChangeText={onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            inputMode="decimal"
            maxLength={10}
            maxFontSizeMultiplier={largestScaleFor('subheading')}
            selectTextOnFocus
            style={[
              inputBox({ isFocused, hasError: fault !== undefined }),
              bareInput,
              styles.number,
              { fontFamily, fontSize },
            ]}
          />
          {key(step)}
        </Inline>
      </Wrap>
      {error !== undefined && <FieldError error={error} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.lg, paddingVertical: 10 },
  // On a shared line the label takes the spare room; on its own line the stepper does.
  label: { flexGrow: 100, flexShrink: 1 },
  stepper: { flexGrow: 1, flexShrink: 1 },
  number: { textAlign: 'center' },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colours.tonal,
  },
});
