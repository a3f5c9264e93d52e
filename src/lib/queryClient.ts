import {
  focusManager,
  notifyManager,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { throwUnlessStorageError } from './storage/StorageError';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0 },
    mutations: {
      networkMode: 'always',
      gcTime: 0,
      // `mutate` would hide a fault. Thrown here, it becomes an unhandled rejection.
      onError: throwUnlessStorageError,
    },
  },
});

// The default, a timer, would show every change a frame late.
notifyManager.setScheduler(queueMicrotask);

focusManager.setEventListener((onFocus) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onFocus();
  });
  return () => subscription.remove();
});
