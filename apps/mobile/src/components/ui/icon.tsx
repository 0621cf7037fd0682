import type { ReactNode } from 'react';
import type { ColorValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Line drawings on a 32 × 32 grid. */
const ICONS = {
  home: 'M4 15 16 4l12 11M7 13v14h7v-8h4v8h7V13',
  history: 'M16 4a12 12 0 1 0 .01 0M16 9v7l5 3',
  preferences: 'M4 10h13M25 10h3M21 6a4 4 0 1 0 .01 0M4 22h3M15 22h13M11 18a4 4 0 1 0 .01 0',
  account: 'M16 4a6 6 0 1 0 .01 0M5 28q1-8 11-8t11 8',
  forward: 'm12 7 9 9-9 9',
  back: 'm20 7-9 9 9 9',
  check: 'm7 17 6 6L25 9',
  close: 'M9 9l14 14M23 9 9 23',
  minus: 'M7 16h18',
  plus: 'M7 16h18M16 7v18',
  caution: 'M16 4 3 27h26ZM16 13v7M16 23.5v.1',
  info: 'M16 4a12 12 0 1 0 .01 0M16 15v7M16 10.5v.1',
};
export type IconName = keyof typeof ICONS;

interface DrawingProps {
  size?: number;
  color: ColorValue;
}

export function LineDrawing({
  path,
  size = 24,
  color,
  weight,
}: DrawingProps & { path: string; weight: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Icon({ name, ...drawing }: DrawingProps & { name: IconName }): ReactNode {
  return <LineDrawing path={ICONS[name]} weight={2.4} {...drawing} />;
}
