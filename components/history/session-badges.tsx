import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { HistoryEntry } from '@/types/session';

export function SessionBadges({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {entry.hasRecord && <Badge tone="record" icon={Trophy} label={t('history.record')} />}
      {entry.status === 'partial' && <Badge label={t('history.partial')} />}
    </>
  );
}
