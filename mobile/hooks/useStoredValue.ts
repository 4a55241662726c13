import { useSyncExternalStore } from 'react';

import type { StoredValue } from '@/services/storage.service';

export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value {
  return useSyncExternalStore(storedValue.subscribe, storedValue.getValue);
}
