import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import type { Services } from '@/services/services';
import { AppProvider } from '@/stores/context';
import { createStores } from '@/stores/create-stores';

const routes = require.context('./app', true, /\.tsx?$/);

/** Returns the root component of an app that runs on the given services. */
export function createApp(services: Services): ComponentType {
  const stores = createStores(services);
  return function App() {
    return (
      <AppProvider services={services} stores={stores}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  };
}
