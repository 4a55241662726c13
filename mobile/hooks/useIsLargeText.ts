import { useScaledWindowWidth } from './useScaledWindowWidth';

/** In a narrower window, a long Italian word does not fit beside an icon and a control. */
const MIN_SCALED_WINDOW_WIDTH = 260;

/** True when enlarged text needs the full width, so that columns stack and decoration is omitted. */
export function useIsLargeText(): boolean {
  return useScaledWindowWidth() < MIN_SCALED_WINDOW_WIDTH;
}
