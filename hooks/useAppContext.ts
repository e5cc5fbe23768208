import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Services } from '../services/Services';
import type { Stores, StoreStates } from '../state/loadStores';

export interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext is null: render this component inside AppProviders.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** For the functions of `state/` that span several stores. It subscribes to nothing. */
export function useStores(): Stores {
  return useAppContext().stores;
}

/** For the functions of `state/` that take both stores and services. It subscribes to nothing. */
export function useStoresWithServices(): Stores & { services: Services } {
  const { stores, services } = useAppContext();
  return { ...stores, services };
}

/** `selector` must return a stable value; wrap one that builds an object in `useShallow`. */
export function useAppStore<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selection,
): Selection {
  const store: StoreApi<StoreStates[Name]> = useAppContext().stores[name];
  return useStore(store, selector);
}
