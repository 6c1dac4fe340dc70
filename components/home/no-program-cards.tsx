import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlankFigure } from '@/components/shared/plank-figure';
import { Button } from '@/components/ui/button';
import { TouchableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsSmallWindow } from '@/lib/theme/window';

export function NoProgramCards({ hasSessions }: { hasSessions: boolean }): ReactElement {
  const { t } = useTranslation();
  const isSmallWindow = useIsSmallWindow();
  return (
    <>
      <View className="gap-3.5 rounded-2xl bg-primary p-4">
        <View className="items-center">
          <PlankFigure
            variantId="classic"
            width={hasSessions || isSmallWindow ? 116 : 190}
            color="primaryForeground"
          />
          <Text
            role="heading"
            variant="display"
            className={`text-center text-primary-foreground ${isSmallWindow ? 'text-3xl' : 'text-4xl'}`}
          >
            {t(hasSessions ? 'home.nextHoldTitle' : 'home.firstHoldTitle')}
          </Text>
          <Text className="text-center text-primary-foreground">
            {t(hasSessions ? 'home.nextHoldMessage' : 'home.firstHoldMessage')}
          </Text>
        </View>
        <Button
          variant="inverse"
          icon={Zap}
          label={t('home.quickHold')}
          onPress={() => router.navigate('/quick-hold')}
        />
      </View>
      <TouchableCard
        className="flex-row items-center gap-3 py-3"
        onPress={() => router.navigate('/programs')}
      >
        <View className="flex-1">
          <Text variant="label">{t('home.noProgram')}</Text>
          <Text variant="caption">{t('home.noProgramHint')}</Text>
        </View>
        <Icon icon={ChevronRight} color="mutedForeground" />
      </TouchableCard>
    </>
  );
}
