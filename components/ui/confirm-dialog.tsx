import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonVariant } from './button';
import { Dialog } from './dialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  isConfirmDisabled?: boolean;
  cancelLabel?: string;
  /** Puts Cancel where Confirm usually is, so that a double tap cannot pass two confirmations. */
  isOrderReversed?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Defaults to onCancel. */
  onDismiss?: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  isConfirmDisabled = false,
  cancelLabel,
  isOrderReversed = false,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onDismiss={onDismiss}>
      {children}
      <View className={isOrderReversed ? 'flex-col-reverse gap-2' : 'gap-2'}>
        <Button
          variant={confirmVariant}
          label={confirmLabel}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </View>
    </Dialog>
  );
}
