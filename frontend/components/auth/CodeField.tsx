import { CODE_RULES } from '@neeljyot/domain/contracts/auth';
import { toLatinDigits } from '@neeljyot/domain/numbers';
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';

import { Field } from '@/components/ui/Field';
import { colours } from '@/constants/colours';
import { radius, space, TARGET } from '@/constants/layout';
import { FACES } from '@/constants/type';
import { useWords } from '@/hooks/use-words';

const { length } = CODE_RULES;

/** As it comes, the library keeps one digit of a paste, takes letters, and throws on Backspace. */
class DigitCells extends OTPTextView {
  private show(code: string) {
    this.setState({ otpText: Array.from(code) }, () => {
      this.inputs[Math.min(code.length, length - 1)]?.focus();
      this.props.handleTextChange(code);
    });
  }

  override onTextChange = (text: string, cell: number) => {
    const typed = toLatinDigits(text).replace(/\D/g, '');
    const before = this.state.otpText.slice(0, cell).join('');
    this.show(typed.length >= length ? typed.slice(-length) : (before + typed).slice(0, length));
  };

  override onKeyPress = ({ nativeEvent }: TextInputKeyPressEvent, cell: number) => {
    const { otpText } = this.state;
    if (nativeEvent.key === 'Backspace' && !otpText[cell]) this.show(otpText.slice(0, -1).join(''));
  };

  override onInputFocus = (focusedInput: number) => this.setState({ focusedInput });
}

interface Props {
  error?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

export function CodeField({ error, onChange, onSubmit }: Props) {
  const { t } = useWords();
  return (
    <Field label={t('auth.code')} error={error}>
      <DigitCells
        aria-label={t('auth.code')}
        inputCount={length}
        maxLength={undefined}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        maxFontSizeMultiplier={1.5}
        handleTextChange={onChange}
        onSubmitEditing={onSubmit}
        tintColor={colours.brand}
        offTintColor={error ? colours.danger : colours.inputBorder}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // Six full targets fill a narrow phone's line, so the gaps borrow from the gutter.
  cells: { gap: 3, marginHorizontal: -space.sm, justifyContent: 'space-evenly', maxWidth: 420 },
  cell: {
    width: '14%',
    minWidth: TARGET,
    height: 60,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radius.control,
    backgroundColor: colours.card,
    color: colours.text,
    fontFamily: FACES.latin.heavy,
    fontWeight: 'normal',
    fontSize: 24,
    outlineColor: colours.brand,
  },
});
