import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/services/types';

const DATABASE_FILE_NAME = 'plankline.db';

export function openDeviceConnection(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_FILE_NAME);
}
