import { startTransition, useEffect, useState } from 'react';

/** Grows by batchSize per render until it covers totalCount, so no one render blocks input. */
export function useBatchedCount(totalCount: number, batchSize: number): number {
  const [count, setCount] = useState(batchSize);
  useEffect(() => {
    if (count < totalCount) startTransition(() => setCount(count + batchSize));
  }, [count, totalCount, batchSize]);
  return count;
}
