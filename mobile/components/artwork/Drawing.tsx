import type { ReactElement } from 'react';
import Svg, { Path, type SvgProps } from 'react-native-svg';

import type { Shape } from './shapes';

interface DrawingProps extends Pick<SvgProps, 'viewBox' | 'width' | 'height'> {
  shapes: Shape[];
}

export function Drawing({ shapes, ...svgProps }: DrawingProps): ReactElement {
  return (
    <Svg {...svgProps} aria-hidden>
      {shapes.map((shape, index) => (
        <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...shape} />
      ))}
    </Svg>
  );
}
