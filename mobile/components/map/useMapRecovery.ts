import { useCallback, useState } from 'react';

interface MapRecovery {
  /** The viewport's React key. A WebView whose process has ended must be replaced. */
  viewportKey: number;
  hasFailed: boolean;
  handleFailure: () => void;
  retryLoad: () => void;
}

/** The system can end a WebView's process to free memory, so a first failure is not shown. */
const MAX_AUTOMATIC_RELOAD_COUNT = 1;

export function useMapRecovery(): MapRecovery {
  const [failureCount, setFailureCount] = useState(0);
  return {
    viewportKey: failureCount,
    hasFailed: failureCount > MAX_AUTOMATIC_RELOAD_COUNT,
    handleFailure: useCallback(() => setFailureCount(count => count + 1), []),
    retryLoad: () => setFailureCount(0),
  };
}
