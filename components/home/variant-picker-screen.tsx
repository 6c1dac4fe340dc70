import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { StackContent } from '@/components/layout/screen-content';
import { PlankFigure } from '@/components/shared/plank-figure';
import { QueryView } from '@/components/shared/query-view';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { OptionGroup } from '@/components/ui/option-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatHoldTime } from '@/lib/domain/durations';
import { findBestMs } from '@/lib/domain/records';
import { getVariant, VARIANT_IDS } from '@/lib/domain/variants';
import { useStartSession } from '@/lib/hooks/use-active-session';
import { useRecords } from '@/lib/hooks/use-training';
import { formatRecordLabel } from '@/lib/i18n/labels';
import { useIsLargeText, useIsSmallWindow } from '@/lib/theme/window';
import type { Side, VariantId } from '@/types/variant';

const SIDES: readonly Side[] = ['left', 'right'];

interface CardProps {
  variantId: VariantId;
  bestMs: number | null;
}

function VariantCard({ variantId, bestMs }: CardProps): ReactElement {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const [selectedSide, setSelectedSide] = useState<Side>('left');
  const isLargeText = useIsLargeText();
  const figureWidth = useIsSmallWindow() ? 76 : 108;
  const { nameKey, tipKey, hasSides } = getVariant(variantId);
  const side = hasSides ? selectedSide : null;

  return (
    <Card className="gap-3 p-3">
      <Touchable
        aria-label={formatRecordLabel(t, variantId, bestMs)}
        accessibilityHint={t(tipKey)}
        className={isLargeText ? 'gap-3' : 'flex-row gap-3'}
        onPress={() => startSession({ source: 'free', exercise: { variantId, side } })}
      >
        <View className="min-h-24 items-center justify-center rounded-xl bg-accent px-2">
          <PlankFigure variantId={variantId} side={side} width={figureWidth} />
        </View>
        <View className="shrink grow items-start justify-center gap-1">
          <Text variant="title">{t(nameKey)}</Text>
          <Text variant="caption" className="mb-1">
            {t(tipKey)}
          </Text>
          {bestMs === null ? (
            <Badge label={t('home.noRecord')} />
          ) : (
            <Badge tone="record" icon={Trophy} label={formatHoldTime(bestMs)} />
          )}
        </View>
      </Touchable>
      {hasSides && (
        <OptionGroup
          label={t('sides.label')}
          options={SIDES.map((value) => ({ value, label: t(`sides.${value}.name`) }))}
          value={selectedSide}
          onChange={setSelectedSide}
        />
      )}
    </Card>
  );
}

export function VariantPickerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('home.quickHold')} exit="close">
      <QueryView query={useRecords()}>
        {(records) => (
          <StackContent>
            {VARIANT_IDS.map((id) => (
              <VariantCard key={id} variantId={id} bestMs={findBestMs(records, id)} />
            ))}
          </StackContent>
        )}
      </QueryView>
    </Screen>
  );
}
