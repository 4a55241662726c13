import { millisecondsInMinute } from 'date-fns/constants';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useServices } from './ServicesContext';

const CurrentTimeContext = createContext<Date | null>(null);

export function CurrentTimeProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

  useEffect(() => {
    const updateTime = (): void => setCurrentTime(clock.getCurrentTime());
    const interval = setInterval(updateTime, millisecondsInMinute);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [clock]);

  return <CurrentTimeContext value={currentTime}>{children}</CurrentTimeContext>;
}

/** Returns the time, updated every minute and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  return useRequiredContext(CurrentTimeContext, 'CurrentTimeContext');
}
