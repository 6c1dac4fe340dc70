import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';

interface Props {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  onDelete: () => void;
}

/** Calls onDelete only after a confirmation. */
export function DeleteButton({
  label,
  confirmationTitle,
  confirmationMessage,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        size={20}
        color="mutedForeground"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={confirmationTitle}
          message={confirmationMessage}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
