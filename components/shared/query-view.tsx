import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useThemeColors } from '@/lib/theme/use-theme-colors';

import { ErrorState } from './error-state';

/** Most reads end sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 300;

function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View className="min-h-48 flex-1 items-center justify-center">
      {isSpinnerVisible && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accentForeground}
        />
      )}
    </View>
  );
}

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** For an editor: a failed refetch must not unmount it and lose the input. */
  ignoresRefetchError?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of query, and children once it has data. */
export function QueryView<Data>({
  query,
  ignoresRefetchError = false,
  children,
}: Props<Data>): ReactNode {
  if (query.isRefetchError && ignoresRefetchError) return children(query.data);
  if (query.isError) return <ErrorState kind="load" onRetry={query.refetch} />;
  if (query.isPending) return <LoadingState />;
  return children(query.data);
}
