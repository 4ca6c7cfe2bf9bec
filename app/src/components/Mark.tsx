import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {usePalette} from '../constants/palette';

type Props = {size: number};

/** A velvet rope between two posts. */
export const Mark = ({size}: Props) => {
  const {accent, onAccent, white} = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={accent} />
      <Path d="M26 38c6 27 38 27 44 0" stroke={white} strokeWidth={7} />
      <Path
        d="M25 26v48m-7 0h14M71 26v48m-7 0h14"
        stroke={onAccent}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Circle cx={25} cy={25} r={6.5} fill={onAccent} />
      <Circle cx={71} cy={25} r={6.5} fill={onAccent} />
    </Svg>
  );
};
