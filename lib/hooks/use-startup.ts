import { useQuery, useQueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';

import { NewerSchemaError } from '@/lib/db/database';
import { i18n } from '@/lib/i18n/instance';
import { useServices } from '@/lib/services/context';
import { fontAssets } from '@/lib/theme/fonts';

import { createRuntime, type Runtime } from './runtime';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; isDataNewer: boolean; retry: () => void };

/** Loads the fonts and the language, opens the database and restores an unsaved session. */
export function useStartup(): Startup {
  const services = useServices();
  const queryClient = useQueryClient();

  async function startApp(): Promise<Runtime> {
    const { preferences, region, logError } = services;
    try {
      const [language] = await Promise.all([preferences.getLanguage(), loadAsync(fontAssets)]);
      await i18n.changeLanguage(language ?? region.read().language);
      return await createRuntime(services, queryClient);
    } catch (error) {
      logError(error);
      throw error;
    }
  }

  const { data, error, refetch } = useQuery({ queryKey: ['startup'], queryFn: startApp });
  if (data) return { status: 'ready', runtime: data };
  if (error === null) return { status: 'loading' };
  return {
    status: 'failed',
    isDataNewer: error instanceof NewerSchemaError,
    retry: () => void refetch(),
  };
}
