import type { Clock } from '@/lib/services/types';

export const deviceClock: Clock = {
  read: () => ({ monotonicMs: Math.floor(performance.now()), wallMs: Date.now() }),
};
