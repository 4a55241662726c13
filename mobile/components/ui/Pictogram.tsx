import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { OliveIcon } from '@/components/artwork/OliveIcon';

export type PictogramName = keyof typeof MaterialCommunityIcons.glyphMap | 'olive';

interface PictogramProps {
  name: PictogramName;
  color: string;
  size?: number;
}

/** A decorative icon for crops, hazards and weather. */
export function Pictogram({ name, color, size = 20 }: PictogramProps): ReactElement {
  if (name === 'olive') {
    return <OliveIcon color={color} size={size} />;
  }
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
