import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/layout/app-providers';
import type { Services } from '@/lib/services/types';

void preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx$/);

/** The app that both entry points render. */
export function Root({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
