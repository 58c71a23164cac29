import { StyleSheet } from 'react-native';

import { IconBadge } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colours } from '@/constants/colours';
import { radius, space } from '@/constants/layout';
import { useWords } from '@/hooks/use-words';

interface Props {
  hint: string | undefined;
  isBusy: boolean;
  onPress: () => void;
}

/** An empty frame where the photo will be. Tapping it opens the camera. */
export function CameraButton({ hint, isBusy, onPress }: Props) {
  const { t } = useWords();
  const label = isBusy ? t('photos.working') : t('photos.take');
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.frame}
    >
      <IconBadge name={isBusy ? 'hourglass-outline' : 'camera-outline'} size={56} isRound />
      <Text variant="strong" colour="brandText" centred>
        {label}
      </Text>
      {hint !== undefined && (
        <Text variant="small" colour="secondary" centred>
          {hint}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.brandSoft,
    backgroundColor: colours.inset,
  },
});
