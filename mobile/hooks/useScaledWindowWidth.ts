import { useWindowDimensions } from 'react-native';

/** Returns the window width in points over the font scale: enlarged text narrows a layout too. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
