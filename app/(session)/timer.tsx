import type { ReactElement } from 'react';

import { TimerScreen } from '@/components/timer/timer-screen';
import { useActiveSession } from '@/lib/hooks/use-active-session';

export default function TimerRoute(): ReactElement | null {
  const session = useActiveSession();
  return session?.stage === 'timer' ? <TimerScreen session={session} /> : null;
}
