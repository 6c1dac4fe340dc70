import type { ReactElement } from 'react';

import { SummaryScreen } from '@/components/summary/summary-screen';
import { useActiveSession } from '@/lib/hooks/use-active-session';

export default function SummaryRoute(): ReactElement | null {
  const session = useActiveSession();
  return session?.stage === 'summary' ? <SummaryScreen draft={session} /> : null;
}
