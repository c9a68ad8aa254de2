import { createContext, use, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/services';

import type { Stores } from './create-stores';

interface AppContextValue {
  services: Services;
  stores: Stores;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppProvider({
  services,
  stores,
  children,
}: AppContextValue & { children: ReactNode }) {
  const value = useMemo(() => ({ services, stores }), [services, stores]);
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext must be called inside AppProvider');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useIsOnline(): boolean {
  return useStore(useStores().connectivity, (state) => state.isOnline);
}
