import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { type Option, OptionGroup } from '@/components/ui/option-group';
import { VARIANT_IDS } from '@/lib/domain/variants';
import type { VariantId } from '@/types/variant';

interface Props<Extra> {
  value: VariantId | Extra;
  onChange: (value: VariantId | Extra) => void;
  leadingOptions?: Option<Extra>[];
}

/** Extends over the screen's padding, so the chips scroll to its edges. */
export function VariantChips<Extra extends null = never>({
  value,
  onChange,
  leadingOptions = [],
}: Props<Extra>): ReactElement {
  const { t } = useTranslation();
  const variantOptions = VARIANT_IDS.map((id) => ({
    value: id,
    label: t(`variants.${id}.shortName`),
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow px-4"
    >
      <OptionGroup<VariantId | Extra>
        appearance="chips"
        label={t('history.variantFilter')}
        options={[...leadingOptions, ...variantOptions]}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}
