import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatHoldTime, formatDifference } from '@/lib/domain/durations';
import { findNewRecords } from '@/lib/domain/records';
import { getVariant } from '@/lib/domain/variants';
import { useRecords } from '@/lib/hooks/use-training';
import { joinLabels } from '@/lib/i18n/labels';
import type { Hold } from '@/types/session';

/** Lists the records that holds would set. */
export function RecordBanner({ holds }: { holds: readonly Hold[] }): ReactElement | null {
  const { t } = useTranslation();
  const { data: records } = useRecords();
  const newRecords = records ? findNewRecords(holds, records) : [];
  if (newRecords.length === 0) return null;

  return (
    <Animated.View entering={ZoomIn.springify()}>
      <View accessible className="flex-row items-center gap-3 rounded-2xl bg-record px-4 py-3">
        <Icon icon={Trophy} size={28} color="recordForeground" />
        <View className="flex-1 gap-1">
          {newRecords.map(({ variantId, bestMs, previousBestMs }, index) => (
            <View key={variantId} className="flex-row items-center gap-2">
              <View className="flex-1">
                {index === 0 && (
                  <Text variant="title" className="text-record-foreground">
                    {t('summary.newRecord')}
                  </Text>
                )}
                <Text variant="caption" className="text-record-foreground">
                  {joinLabels(t(getVariant(variantId).nameKey), formatHoldTime(bestMs))}
                </Text>
              </View>
              {previousBestMs !== null && (
                <Text variant="display" className="text-record-foreground">
                  {formatDifference(bestMs - previousBestMs)}
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
    </Animated.View>
  );
}
