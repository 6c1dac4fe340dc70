import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/lib/services/context';

/** Replaces the default action of Android's Back while the caller is mounted. */
export function useBackButton(onPress: () => void): void {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => backButton.subscribe(() => handlePress()), [backButton]);
}
