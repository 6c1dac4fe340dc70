import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlankFigure } from '@/components/shared/plank-figure';
import { TouchableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatHoldTime } from '@/lib/domain/durations';
import { findBestMs } from '@/lib/domain/records';
import { getVariant, VARIANT_IDS } from '@/lib/domain/variants';
import { useStartSession } from '@/lib/hooks/use-active-session';
import { formatRecordLabel } from '@/lib/i18n/labels';
import { mergeClassNames } from '@/lib/theme/merge-class-names';
import { useIsSmallWindow } from '@/lib/theme/window';
import type { VariantRecord } from '@/types/session';
import type { VariantId } from '@/types/variant';

interface TileProps {
  variantId: VariantId;
  bestMs: number | null;
}

function BestHoldTile({ variantId, bestMs }: TileProps): ReactElement {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const isSmallWindow = useIsSmallWindow();

  function startHold(): void {
    // The picker has the side selector.
    if (getVariant(variantId).hasSides) router.navigate('/quick-hold');
    else startSession({ source: 'free', exercise: { variantId, side: null } });
  }

  return (
    <TouchableCard
      aria-label={formatRecordLabel(t, variantId, bestMs)}
      className="grow basis-2/5 px-3 py-2.5"
      onPress={startHold}
    >
      <Text variant="caption">{t(`variants.${variantId}.shortName`)}</Text>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text
          variant="display"
          className={mergeClassNames(
            isSmallWindow ? 'text-2xl' : 'text-3xl',
            bestMs === null && 'text-muted-foreground',
          )}
        >
          {bestMs === null ? '–' : formatHoldTime(bestMs)}
        </Text>
        <PlankFigure
          variantId={variantId}
          width={isSmallWindow ? 50 : 66}
          color={bestMs === null ? 'mutedForeground' : 'accentForeground'}
        />
      </View>
    </TouchableCard>
  );
}

export function BestHolds({ records }: { records: readonly VariantRecord[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="title">
        {t('home.bestHolds')}
      </Text>
      <View className="flex-row flex-wrap gap-2.5">
        {VARIANT_IDS.map((id) => (
          <BestHoldTile key={id} variantId={id} bestMs={findBestMs(records, id)} />
        ))}
      </View>
    </>
  );
}
