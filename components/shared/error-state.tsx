import type { LucideIcon } from 'lucide-react-native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

interface Props {
  kind: 'load' | 'startup' | 'newer' | 'render';
  icon?: LucideIcon;
  onRetry: () => void;
}

export function ErrorState({ kind, icon = TriangleAlert, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={icon}
      title={t(`errors.${kind}Title`)}
      message={t(`errors.${kind}Message`)}
      action={{ label: t('common.retry'), icon: RotateCcw, onPress: () => onRetry() }}
    />
  );
}
