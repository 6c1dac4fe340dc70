import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/layout/navigation';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';

interface Props {
  hasChanges: boolean;
  /** Closes the screen without asking. The guard would otherwise block that navigation too. */
  isFinished: boolean;
}

/** Asks before any navigation removes an editor that has unsaved changes. */
export function UnsavedChangesGuard({ hasChanges, isFinished }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  if (blockedAction === null) return null;
  return (
    <ConfirmDialog
      title={t('common.discardChangesTitle')}
      message={t('common.discardChangesMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
