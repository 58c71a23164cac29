import Svg, { Circle, Line } from 'react-native-svg';
// The package's root would add every other kind of chart to the app.
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';

import { colours } from '@/constants/colours';

import { AVERAGE_LINE, BAR_OUTLINE, BAR_PAINTS, MISSING_MARK, type BarKind } from './looks';

/** Room over the tallest bar for its figure, and under the lowest line for its thickness. */
export const PADDING = { top: 24, bottom: 1, left: 0, right: 0 };

const WIDEST_BAR = 32;
/** A period that was billed for nothing still shows that it was billed. */
const SHORTEST_BAR = 3;

export interface Canvas {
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

const paintOf = ({ datum }: { datum?: Bar }) => BAR_PAINTS[datum?.kind ?? 'missing'];

const BAR_STYLE = {
  data: {
    ...BAR_OUTLINE,
    fill: (bar: { datum?: Bar }) => paintOf(bar).fill,
    stroke: (bar: { datum?: Bar }) => paintOf(bar).stroke,
  },
};

interface BarsProps {
  canvas: Canvas;
  bars: Bar[];
  average: number | null;
}

export function Bars({ canvas, bars, average }: BarsProps) {
  const column = canvas.width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, column * 0.64);
  const ground = depthOf(0, canvas);
  const shortest = SHORTEST_BAR / (ground - depthOf(1, canvas));
  const data = bars.map(({ value, kind }, index) => {
    const y = Math.abs(value) < shortest ? shortest : value;
    const rounding = Math.min(barWidth / 5, Math.abs(ground - depthOf(y, canvas)) / 2);
    return { x: (index + 0.5) * column, y, kind, rounding };
  });

  return (
    <Svg width={canvas.width} height={canvas.height}>
      <VictoryBar
        {...framing(canvas)}
        data={data}
        barWidth={barWidth}
        cornerRadius={{ top: ({ index }) => data[Number(index)]?.rounding ?? 0 }}
        style={BAR_STYLE}
      />
      {data.map(
        ({ x, kind }) =>
          kind === 'missing' && <Circle key={x} cx={x} cy={ground - 8} {...MISSING_MARK} />,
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
