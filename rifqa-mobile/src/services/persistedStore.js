import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Creates a zustand store saved as `rifqa.<name>`. A new shape needs `version` and `migrate`. */
export function createPersistedStore(name, initialState, options) {
  return create(
    persist(() => initialState, {
      name: `rifqa.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      ...options,
    }),
  );
}

export function useHasHydrated(store) {
  return useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
}
