/* eslint-disable @typescript-eslint/no-deprecated -- a shape’s own x and y inherit the note on the transform props of those names */
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colours } from '@/constants/colours';
import { FACES } from '@/constants/type';
import { useWords } from '@/hooks/use-words';

const WIDTH = 300;
const HEIGHT = 118;
const USUAL_BLACK_DIGITS = 5;
const ROLLERS = { left: 30, top: 43, width: 240, height: 38, gap: 3, point: 8 };

/** A bracket under a run of rollers, with a stem down to its label. */
const bracket = (from: number, to: number) =>
  `M${from + 1} 89v5H${to - 1}v-5M${(from + to) / 2} 94V${HEIGHT - 2}`;

/** A meter's face: the black digits are whole SCM, and the red ones are parts of one. */
export function MeterDrawing({ black, red = '105' }: { black: number; red?: string }) {
  const { t } = useWords();
  const blackDigits = String(black).padStart(USUAL_BLACK_DIGITS, '0');
  const digits = Array.from(blackDigits + red);
  const { left, top, width, height, gap, point } = ROLLERS;
  const pitch = (width - point + gap) / digits.length;
  const blackEnd = left + blackDigits.length * pitch - gap;
  const redStart = blackEnd + gap + point;

  return (
    <Stack accessible role="img" aria-label={t('readings.drawing')} style={styles.drawing}>
      <View style={styles.picture}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {[62, WIDTH - 62].map((x) => (
            <G key={x}>
              <Rect x={x - 10} width={20} height={20} rx={2} fill={colours.rail} />
              <Rect x={x - 16} y={7} width={32} height={12} rx={3} fill={colours.inputBorder} />
            </G>
          ))}
          <Rect
            x={8}
            y={17}
            width={WIDTH - 16}
            height={88}
            rx={16}
            fill={colours.tonal}
            stroke={colours.rail}
            strokeWidth={1.5}
          />
          {[22, WIDTH - 22].map((x) => (
            <Circle key={x} cx={x} cy={30} r={3} fill={colours.rail} />
          ))}
          <Rect x={WIDTH / 2 - 26} y={27} width={52} height={6} rx={3} fill={colours.brand} />
          {digits.map((digit, at) => {
            const isRed = at >= blackDigits.length;
            const x = left + at * pitch + (isRed ? point : 0);
            const fill = isRed ? colours.danger : colours.text;
            return (
              <G key={at}>
                <Rect x={x} y={top} width={pitch - gap} height={height} rx={5} fill={fill} />
                <SvgText
                  x={x + (pitch - gap) / 2}
                  y={top + 27.5}
                  textAnchor="middle"
                  fontFamily={FACES.latin.heavy}
                  fontSize={24}
                  fill={colours.onBrand}
                >
                  {digit}
                </SvgText>
              </G>
            );
          })}
          <Circle
            cx={(blackEnd + redStart) / 2}
            cy={top + height - 4}
            r={2.2}
            fill={colours.text}
          />
          <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
            <Path d={bracket(left, blackEnd)} stroke={colours.text} />
            <Path d={bracket(redStart, left + width)} stroke={colours.danger} />
          </G>
        </Svg>
      </View>
      <Inline gap="xs" style={styles.labels}>
        <Text variant="smallStrong" centred style={{ flex: blackEnd }}>
          {t('readings.typeBlack')}
        </Text>
        <Text variant="smallStrong" colour="danger" centred style={{ flex: WIDTH - blackEnd }}>
          {t('readings.leaveRed')}
        </Text>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  drawing: { alignSelf: 'center', width: '100%', maxWidth: WIDTH },
  picture: { aspectRatio: WIDTH / HEIGHT },
  labels: { alignItems: 'flex-start', paddingHorizontal: '4%' },
});
