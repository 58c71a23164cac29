import { FLAME_PATH } from '@neeljyot/domain/brand';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colours } from '@/constants/colours';
import { space } from '@/constants/layout';

export function FlameMark() {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={40} height={40} viewBox="0 0 64 64">
        <Path d={FLAME_PATH} fill={colours.brand} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    padding: space.md,
    borderRadius: 18,
    backgroundColor: colours.card,
  },
});
