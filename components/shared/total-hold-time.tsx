import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatSessionTotal } from '@/lib/domain/durations';
import type { Session } from '@/types/session';

export function TotalHoldTime({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="-mt-2 items-center">
      <Text variant="display" className="text-6xl">
        {formatSessionTotal(session)}
      </Text>
      <Text variant="caption" className="-mt-1.5">
        {t('summary.totalHoldTime')}
      </Text>
    </View>
  );
}
