import type { Highway } from '@neeljyot/domain/contracts/cng';
import { CITIES } from '@neeljyot/domain/geo/cities';
import { decodeLine, positionOf, type Line } from '@neeljyot/domain/geo/line';

import { fontFor } from '@/components/ui/Text';
import { colours } from '@/constants/colours';
import { useRoads } from '@/hooks/cng/use-roads';
import { useWords } from '@/hooks/use-words';

import { pathOf, pixelOf, type Camera, type Size } from './camera';
import { SEA } from './sea';

const LAND = '#f1f3ec';
const BUILT_UP = '#e6e7e1';
const WATER = '#c9e3ef';
const ROAD_LOOKS: Record<Highway, { stroke: string; strokeWidth: number }> = {
  motorway: { stroke: '#eea85a', strokeWidth: 2.5 },
  trunk: { stroke: '#efcb82', strokeWidth: 2 },
  primary: { stroke: '#d3d9dc', strokeWidth: 1.4 },
  secondary: { stroke: '#dde2e3', strokeWidth: 1 },
};
const STROKE = {
  vectorEffect: 'non-scaling-stroke',
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
  fill: 'none',
} as const;
const LABEL = { size: 12, room: { across: 84, down: 34 } };
const STREET_SCALE = 500;
const MARKER_RADIUS = 20;

interface Pixel {
  left: number;
  top: number;
}

interface Props {
  camera: Camera;
  size: Size;
  /** Where markers stand, for names to keep clear of. */
  taken: Pixel[];
  route?: Line;
}

/** Without their real outlines, towns are discs that shrink down the list. */
const TOWNS = CITIES.map((city, rank) => (
  <path
    key={city.id}
    d={`${pathOf([[positionOf(city)]])}Z`}
    stroke={BUILT_UP}
    strokeLinecap="round"
    strokeWidth={0.035 + 0.17 / (1 + rank / 2)}
  />
));

function Roads({ boldness }: { boldness: number }) {
  const roads = useRoads().data?.roads ?? [];
  return roads
    .map(({ highway, lines }) => (
      <path
        key={highway}
        d={pathOf(lines.map(decodeLine))}
        {...STROKE}
        stroke={ROAD_LOOKS[highway].stroke}
        strokeWidth={ROAD_LOOKS[highway].strokeWidth * boldness}
      />
    ))
    .reverse();
}

const isClear = (spot: Pixel, others: Pixel[], across: number, down: number) =>
  others.every(
    ({ left, top }) => Math.abs(left - spot.left) > across || Math.abs(top - spot.top) > down,
  );

/** As many towns as have room, the best known first. */
function TownNames({ camera, size, taken }: Props) {
  const { language } = useWords();
  const named: (Pixel & { name: string; dot: Pixel })[] = [];
  for (const city of CITIES) {
    const name = city.names[language];
    const dot = pixelOf(positionOf(city), camera, size);
    const half = name.length * LABEL.size * 0.3;
    const aside = half + MARKER_RADIUS + 1;
    const spot = [
      [0, 12],
      [aside, 0],
      [-aside, 0],
      [0, 28],
      [0, -28],
    ]
      .map(([right = 0, down = 0]) => ({ left: dot.left + right, top: dot.top + down }))
      .find(
        (each) =>
          each.left > half &&
          each.left < size.width - half &&
          each.top > LABEL.size &&
          each.top < size.height - LABEL.size &&
          isClear(each, taken, half + MARKER_RADIUS - 4, MARKER_RADIUS + 2),
      );
    const isInView = dot.left > 0 && dot.left < size.width && dot.top > 0 && dot.top < size.height;
    if (spot && isInView && isClear(spot, named, LABEL.room.across, LABEL.room.down))
      named.push({ ...spot, name, dot });
  }
  return named.map(({ name, left, top, dot }) => (
    <g key={name} fill={colours.secondary}>
      <circle cx={dot.left} cy={dot.top} r={2.5} />
      <text
        x={left}
        y={top}
        textAnchor="middle"
        dominantBaseline="central"
        fontSize={LABEL.size}
        fontFamily={fontFor(name, 'tag').fontFamily}
        stroke={LAND}
        strokeWidth={3}
        strokeLinejoin="round"
        paintOrder="stroke"
      >
        {name}
      </text>
    </g>
  ));
}

export function Drawing(props: Props) {
  const { camera, size, route } = props;
  const { left, top } = pixelOf([0, 0], camera, size);
  return (
    <svg aria-hidden {...size} style={{ position: 'absolute', background: LAND }}>
      <g transform={`translate(${left} ${top}) scale(${camera.scale})`}>
        {TOWNS}
        <path d={pathOf([SEA])} fill={WATER} />
        <Roads boldness={camera.scale > STREET_SCALE ? 2.2 : 1} />
        {route && (
          <>
            <path d={pathOf([route])} {...STROKE} stroke={colours.card} strokeWidth={8} />
            <path d={pathOf([route])} {...STROKE} stroke={colours.brand} strokeWidth={4.5} />
          </>
        )}
      </g>
      <TownNames {...props} />
    </svg>
  );
}
