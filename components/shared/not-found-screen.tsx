import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateHome } from '@/components/layout/navigation';
import { ScreenFrame } from '@/components/layout/screen';

import { EmptyState } from './empty-state';

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={SearchX}
      title={t('errors.notFoundTitle')}
      message={t('errors.notFoundMessage')}
      action={{ label: t('errors.goHome'), onPress: navigateHome }}
    />
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <ScreenFrame>
      <NotFoundState />
    </ScreenFrame>
  );
}
