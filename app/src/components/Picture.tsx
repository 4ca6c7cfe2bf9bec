import Svg, {Circle, G, Path} from 'react-native-svg';
import {usePalette} from '../constants/palette';

const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  r: number,
) => {
  const corner = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  return `M${x + r} ${y}H${x + width - r}${corner(r, r)}V${y + height - r}${corner(-r, r)}H${x + r}${corner(-r, -r)}V${y + r}${corner(r, -r)}z`;
};

/** Each is three layers: plain shapes, orange shapes, and lines on top. */
const drawings = {
  rope: {
    plain:
      box(42, 44, 8, 56, 2) +
      box(110, 44, 8, 56, 2) +
      box(32, 98, 28, 8, 4) +
      box(100, 98, 28, 8, 4),
    orange: `M50 50c12 30 48 30 60 0v14c-15 25-45 25-60 0z${disc(46, 37, 8)}${disc(114, 37, 8)}`,
    lines: 'M72 106h16',
  },
  ticket: {
    plain: 'M34 40h66v56H34a6 6 0 0 1-6-6V77a9 9 0 0 0 0-18V46a6 6 0 0 1 6-6z',
    orange: 'M100 40h26a6 6 0 0 1 6 6v13a9 9 0 0 0 0 18v13a6 6 0 0 1-6 6h-26z',
    lines: 'M50 57h36M50 68h26M50 79h16',
  },
  list: {
    plain: box(46, 28, 68, 84, 10),
    orange:
      box(66, 21, 28, 14, 5) +
      disc(62, 54, 5) +
      disc(62, 73, 5) +
      disc(62, 92, 5),
    lines: 'M76 54h26M76 73h20M76 92h24',
  },
  people: {
    plain: `${disc(103, 52, 12)}M82 100v-6a21 21 0 0 1 42 0v6z`,
    orange: `${disc(66, 46, 15)}M38 104v-7a28 28 0 0 1 56 0v7z`,
    lines: 'M58 72l8 10 8-10',
  },
  table: {
    plain: `M60 72V50l5-8V28h8v14l5 8v22zM88 46h22L99 60z${box(62, 102, 36, 7, 3)}`,
    orange: box(34, 72, 92, 10, 5),
    lines: 'M80 82v20M99 60v12M60 56h18',
  },
  receipt: {
    plain: 'M48 24h60v84l-10-7-10 7-10-7-10 7-10-7-10 7z',
    orange: disc(108, 88, 17),
    lines: 'M60 42h36M60 55h26M60 68h18M101 88l5 5 9-10',
  },
  chart: {
    plain: box(42, 72, 20, 32, 4) + box(70, 54, 20, 50, 4),
    orange: box(98, 32, 20, 72, 4),
    lines: 'M32 104h96M42 54l16-16 8 6 14-16',
  },
  search: {
    plain: disc(72, 58, 30),
    orange: 'M90 84l8-8 24 24a5.6 5.6 0 0 1-8 8z',
    lines: 'M54 58a18 18 0 0 1 18-18',
  },
  offline: {
    plain: 'M52 88a20 20 0 0 1-2-40 28 28 0 0 1 54-4 22 22 0 0 1 4 44z',
    orange: disc(80, 90, 17),
    lines: 'M74 84l12 12M86 84L74 96',
  },
  lock: {
    plain: 'M56 60V48a24 24 0 0 1 48 0v12H94V48a14 14 0 0 0-28 0v12z',
    orange: box(46, 60, 68, 48, 10),
    lines: `${disc(80, 79, 5)}M80 84v10`,
  },
};

export type PictureName = keyof typeof drawings;

type Props = {name: PictureName};

export const Picture = ({name}: Props) => {
  const palette = usePalette();
  const {plain, orange, lines} = drawings[name];
  return (
    <Svg width={160} height={132} viewBox="0 0 160 132" aria-hidden>
      <Circle cx={80} cy={66} r={62} fill={palette.tint} />
      <G
        fill="none"
        stroke={palette.text}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d="M140 14v12m-6-6h12M12 96v8m-4-4h8" stroke={palette.accent} />
        <Path d={plain} fill={palette.card} />
        <Path d={orange} fill={palette.accent} />
        <Path d={lines} />
      </G>
    </Svg>
  );
};
