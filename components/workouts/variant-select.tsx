import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlankFigure } from '@/components/shared/plank-figure';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getVariant, VARIANT_IDS } from '@/lib/domain/variants';
import { useIsSmallWindow } from '@/lib/theme/window';
import type { VariantId } from '@/types/variant';

interface Props {
  label: string;
  value: VariantId;
  onChange: (value: VariantId) => void;
}

export function VariantSelect({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isSmallWindow = useIsSmallWindow();
  const [isOpen, setIsOpen] = useState(false);
  const name = t(getVariant(value).nameKey);

  return (
    <>
      <Touchable
        aria-label={`${label}, ${name}`}
        aria-expanded={isOpen}
        className="flex-1 flex-row items-center gap-1.5"
        onPress={() => setIsOpen(true)}
      >
        <PlankFigure variantId={value} width={isSmallWindow ? 36 : 52} />
        <Text variant="label" isCompact className="shrink">
          {isSmallWindow ? t(`variants.${value}.shortName`) : name}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      {isOpen && (
        <Dialog title={t('workouts.chooseVariant')} onDismiss={() => setIsOpen(false)}>
          <View role="radiogroup" className="gap-1">
            {VARIANT_IDS.map((id) => (
              <Touchable
                key={id}
                role="radio"
                aria-checked={id === value}
                className={`flex-row items-center gap-3 rounded-xl px-3 py-2 ${id === value ? 'bg-accent' : 'bg-card'}`}
                onPress={() => {
                  setIsOpen(false);
                  onChange(id);
                }}
              >
                <PlankFigure variantId={id} width={72} />
                <Text variant="label" className="flex-1">
                  {t(getVariant(id).nameKey)}
                </Text>
                {id === value && <Icon icon={Check} color="accentForeground" />}
              </Touchable>
            ))}
          </View>
          <Button variant="outline" label={t('common.cancel')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
