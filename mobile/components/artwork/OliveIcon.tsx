import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

export function OliveIcon({ color, size }: { color: string; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill={color} aria-hidden>
      <Ellipse cx={8} cy={16} rx={4} ry={5.3} transform="rotate(18 8 16)" />
      <Ellipse cx={17} cy={17} rx={3.3} ry={4.5} transform="rotate(-16 17 17)" />
      <Path d="M12 6.5C14 2.5 18.5 1.6 22.5 2.5 20.5 6 16.5 7.8 12 6.5ZM11 6.5C9.5 3.8 6 2.8 2.5 3.8 4.5 6.5 8 7.5 11 6.5Z" />
      <Path
        d="M9.5 11.5 11.6 6.2 15.8 13"
        fill="none"
        stroke={color}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
