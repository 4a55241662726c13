import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Snackbar, type SnackbarProps } from '@/components/ui/Snackbar';
import { useRequiredContext } from '@/hooks/useRequiredContext';

const DISPLAY_DURATION_MS = 5_000;

type ShowSnackbar = (snackbar: SnackbarProps) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarProps | null>(null);

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeout = setTimeout(() => setSnackbar(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [snackbar]);

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && <Snackbar {...snackbar} />}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
