import { StyleSheet } from 'react-native';

import { space } from '@/constants/layout';

import { FieldError } from './Field';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  error?: string;
  value: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, error, value, onChange }: Props) {
  return (
    <Stack gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.line}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={28}
          colour={value ? 'brand' : 'secondary'}
        />
        <Text>{label}</Text>
      </Touchable>
      {error !== undefined && <FieldError error={error} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
