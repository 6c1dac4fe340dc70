import type { Variant, VariantId } from '@/types/variant';

export const VARIANT_IDS: readonly VariantId[] = ['classic', 'side', 'dynamic', 'pushup'];

export function getVariant(id: VariantId): Variant {
  return {
    id,
    nameKey: `variants.${id}.name`,
    tipKey: `variants.${id}.tip`,
    hasSides: id === 'side',
  };
}
