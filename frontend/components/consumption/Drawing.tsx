import Svg, { Circle, Line } from 'react-native-svg';
// The package's root would add every other kind of chart to the app.
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';

import { colours } from '@/constants/colours';

import {
  AVERAGE_LINE,
  BAR_OUTLINE,
  BAR_PAINTS,
  CHOSEN_BAR_PAINTS,
  MISSING_MARK,
  type BarKind,
} from './looks';

/** Room over the tallest bar for its figure, and under the lowest line for its thickness. */
export const PADDING = { top: 24, bottom: 1, left: 0, right: 0 };

const WIDEST_BAR = 32;
/** A period that was billed for nothing still shows that it was billed. */
const SHORTEST_BAR = 3;

interface Canvas {
  width: number;
  height: number;
  least: number;
  most: number;
}

export interface Bar {
  value: number;
  kind: BarKind;
}

/** How far down the canvas a value stands. */
export function depthOf(value: number, { height, least, most }: Canvas): number {
  return PADDING.top + ((most - value) / (most - least)) * (height - PADDING.top - PADDING.bottom);
}

const framing = ({ width, height, least, most }: Canvas) => ({
  width,
  height,
  standalone: false,
  padding: PADDING,
  domain: { x: [0, width] as [number, number], y: [least, most] as [number, number] },
});

const Nothing = () => null;

/** Only the lines. The figures beside them are real text, which follows the reader's text size. */
export function Grid({ lines, height }: { lines: number; height: number }) {
  // Stretched to fit, so that neither a new unit nor a new width has to draw it again.
  const canvas = { width: 100, height, least: 0, most: lines - 1 };
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${canvas.width} ${height}`}
      preserveAspectRatio="none"
    >
      <VictoryAxis
        {...framing(canvas)}
        dependentAxis
        crossAxis={false}
        tickValues={Array.from({ length: lines }, (_, index) => index)}
        axisComponent={<Nothing />}
        tickComponent={<Nothing />}
        tickLabelComponent={<Nothing />}
        style={{ grid: { stroke: colours.border } }}
      />
    </Svg>
  );
}

interface Drawn {
  canvas: Canvas;
  bars: Bar[];
}

/** Every bar, or only the chosen one. That is drawn over the rest, so a tap redraws one bar. */
function BarLayer({ canvas, bars, only }: Drawn & { only?: number }) {
  const paints = only === undefined ? BAR_PAINTS : CHOSEN_BAR_PAINTS;
  const column = canvas.width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, column * 0.64);
  const unitLength = depthOf(0, canvas) - depthOf(1, canvas);
  const data = bars.map(({ value, kind }, index) => {
    const length = Math.max(SHORTEST_BAR, Math.abs(value) * unitLength);
    return {
      x: (index + 0.5) * column,
      y: (value < 0 ? -length : length) / unitLength,
      rounding: Math.min(barWidth / 5, length / 2),
      ...paints[kind],
    };
  });
  type Point = { datum?: (typeof data)[number] };

  return (
    <VictoryBar
      {...framing(canvas)}
      data={only === undefined ? data : data.slice(only, only + 1)}
      barWidth={barWidth}
      cornerRadius={{ top: ({ datum }: Point) => datum?.rounding ?? 0 }}
      style={{
        data: {
          ...BAR_OUTLINE,
          fill: ({ datum }: Point) => datum?.fill ?? 'none',
          stroke: ({ datum }: Point) => datum?.stroke ?? 'none',
        },
      }}
    />
  );
}

export function Bars({
  canvas,
  bars,
  chosen,
  average,
}: Drawn & { chosen: number; average: number | null }) {
  const column = canvas.width / bars.length;
  const markDepth = depthOf(0, canvas) - 2 * MISSING_MARK.r;
  return (
    <Svg width={canvas.width} height={canvas.height}>
      <BarLayer canvas={canvas} bars={bars} />
      <BarLayer canvas={canvas} bars={bars} only={chosen} />
      {bars.map(
        ({ kind }, index) =>
          kind === 'missing' && (
            <Circle key={index} cx={(index + 0.5) * column} cy={markDepth} {...MISSING_MARK} />
          ),
      )}
      {average !== null && (
        <Line
          x2={canvas.width}
          y1={depthOf(average, canvas)}
          y2={depthOf(average, canvas)}
          {...AVERAGE_LINE}
        />
      )}
    </Svg>
  );
}
