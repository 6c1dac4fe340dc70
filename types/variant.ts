export type VariantId = 'classic' | 'side' | 'dynamic' | 'pushup';

export type Side = 'left' | 'right';

export interface Variant {
  id: VariantId;
  nameKey: `variants.${VariantId}.name`;
  tipKey: `variants.${VariantId}.tip`;
  hasSides: boolean;
}

export interface Exercise {
  variantId: VariantId;
  side: Side | null;
}

export interface SetSpec extends Exercise {
  holdSec: number;
  restAfterSec: number;
}
