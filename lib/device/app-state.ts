import { AppState } from 'react-native';

import type { AppStateSource } from '@/lib/services/types';

export const deviceAppState: AppStateSource = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports "inactive" under Control Center or a call banner, while the app still runs.
      if (status === 'active') listener('foreground');
      if (status === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};
