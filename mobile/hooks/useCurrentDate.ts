import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { formatIsoDate } from '@/utils/dates';

/** Returns the phone's date as YYYY-MM-DD. */
export function useCurrentDate(): string {
  return formatIsoDate(useCurrentTime());
}
