import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TouchableCard } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useEraseAllData } from '@/lib/hooks/use-settings';

export function EraseButton(): ReactElement {
  const { t } = useTranslation();
  const erasure = useEraseAllData();
  const [confirmation, setConfirmation] = useState<'first' | 'final' | null>(null);
  const isFinal = confirmation === 'final';

  function confirmStep(): void {
    setConfirmation(isFinal ? null : 'final');
    if (isFinal) erasure.mutate();
  }

  return (
    <>
      <TouchableCard
        className="flex-row items-center gap-3"
        onPress={() => setConfirmation('first')}
      >
        <Icon icon={Trash} color="destructive" />
        <Text variant="label" className="flex-1 text-destructive">
          {t('settings.erase')}
        </Text>
      </TouchableCard>
      {/* One dialog for both steps: iOS cannot present a modal while another is closing. */}
      {confirmation !== null && (
        <ConfirmDialog
          title={t(isFinal ? 'settings.eraseFinalTitle' : 'settings.eraseTitle')}
          message={t(isFinal ? 'settings.eraseFinalMessage' : 'settings.eraseMessage')}
          confirmLabel={t(isFinal ? 'settings.eraseConfirm' : 'settings.eraseContinue')}
          isOrderReversed={isFinal}
          onConfirm={confirmStep}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
