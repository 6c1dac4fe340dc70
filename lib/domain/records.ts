import type { Hold, VariantRecord } from '@/types/session';
import type { VariantId } from '@/types/variant';

import { VARIANT_IDS } from './variants';

const MIN_RECORD_MS = 5000;

interface NewRecord {
  variantId: VariantId;
  bestMs: number;
  previousBestMs: number | null;
}

export function findBestMs(records: readonly VariantRecord[], variantId: VariantId): number | null {
  return records.find((record) => record.variantId === variantId)?.bestMs ?? null;
}

/** The records that holds would set. Left and right side holds share one record. */
export function findNewRecords(
  holds: readonly Hold[],
  records: readonly VariantRecord[],
): NewRecord[] {
  return VARIANT_IDS.flatMap((variantId) => {
    const variantHolds = holds.filter((hold) => hold.variantId === variantId);
    const bestMs = Math.max(0, ...variantHolds.map((hold) => hold.actualMs));
    const previousBestMs = findBestMs(records, variantId);
    const isNewRecord = bestMs >= MIN_RECORD_MS && bestMs > (previousBestMs ?? 0);
    return isNewRecord ? [{ variantId, bestMs, previousBestMs }] : [];
  });
}

/** The records among each variant's longest hold. */
export function selectRecords(longestHolds: readonly VariantRecord[]): VariantRecord[] {
  return longestHolds.filter((hold) => hold.bestMs >= MIN_RECORD_MS);
}
