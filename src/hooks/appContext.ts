import { createContext, useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { Services } from '@/services/createServices';
import type { Stores } from '@/stores/createStores';

export interface AppDependencies {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) {
    throw new Error('AppContext has no provider above this component');
  }
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

/** Returns the stores without subscribing, for event handlers. */
export function useStores(): Stores {
  return useDependencies().stores;
}

/** Subscribes to the part of one store's state that `selector` returns. */
export function useAppStore<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useStores()[name], selector);
}
