import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { FormContent } from '@/components/layout/screen-content';
import { SetTable } from '@/components/shared/set-table';
import { TotalHoldTime } from '@/components/shared/total-hold-time';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { formatHoldTime } from '@/lib/domain/durations';
import {
  correctSetTime,
  getBackgroundCorrectionMs,
  isNoteValid,
  listHolds,
  toSession,
} from '@/lib/domain/session-draft';
import {
  useDiscardSession,
  useSaveSession,
  useSessionCommands,
} from '@/lib/hooks/use-active-session';
import { useBackButton } from '@/lib/hooks/use-back-button';
import type { SessionDraft } from '@/types/active-session';

import { CorrectionDialog } from './correction-dialog';
import { FeedbackFields } from './feedback-fields';
import { RecordBanner } from './record-banner';

interface Props {
  draft: SessionDraft;
}

function BackgroundCorrection({ draft }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { editDraft } = useSessionCommands();
  const correctionMs = getBackgroundCorrectionMs(draft);
  if (correctionMs === null) return null;

  const time = formatHoldTime(correctionMs);
  return (
    <Banner
      tone="accent"
      icon={Smartphone}
      message={t('summary.backgroundMessage', { time })}
      action={{
        label: t('summary.backgroundAction', { time }),
        onPress: () => editDraft((current) => correctSetTime(current, 0, correctionMs)),
      }}
    />
  );
}

function SummaryActions({ draft }: Props): ReactElement {
  const { t } = useTranslation();
  const saving = useSaveSession();
  const discarding = useDiscardSession();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useBackButton(() => setIsConfirmingDiscard(true));

  return (
    <>
      {saving.isError && <Banner tone="error" message={t('summary.saveError')} />}
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label={t('common.discard')}
          className="shrink grow px-2"
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <Button
          label={t('common.save')}
          className="shrink grow-[4] px-2"
          disabled={!isNoteValid(draft.note)}
          onPress={() => saving.mutate()}
        />
      </View>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('summary.discardTitle')}
          message={t('summary.discardMessage')}
          confirmLabel={t('summary.discardConfirm')}
          cancelLabel={t('summary.discardCancel')}
          onConfirm={() => {
            setIsConfirmingDiscard(false);
            discarding.mutate();
          }}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

export function SummaryScreen({ draft }: Props): ReactElement {
  const { t } = useTranslation();
  const [correctedSetIndex, setCorrectedSetIndex] = useState<number | null>(null);

  const session = toSession(draft);
  const { source, programDayIndex: day } = session;
  const isPartial = session.status === 'partial';
  const rows = draft.plan.sets.map((set, setIndex) => ({
    ...set,
    actualMs: draft.actualTimesMs[setIndex] ?? null,
  }));

  return (
    <Screen title={t(`summary.title.${isPartial ? 'partial' : source}`, { day })}>
      <FormContent footer={<SummaryActions draft={draft} />}>
        <TotalHoldTime session={session} />
        <BackgroundCorrection draft={draft} />
        <RecordBanner holds={listHolds(draft)} />
        {isPartial && (
          <Banner
            icon={Info}
            message={t(`summary.partial.${draft.isExpired ? 'expired' : source}`, { day })}
          />
        )}
        <SetTable
          rows={rows}
          footnote={t('summary.correctionHint')}
          onRowPress={setCorrectedSetIndex}
        />
        <FeedbackFields draft={draft} />
      </FormContent>
      {correctedSetIndex !== null && (
        <CorrectionDialog
          draft={draft}
          setIndex={correctedSetIndex}
          onClose={() => setCorrectedSetIndex(null)}
        />
      )}
    </Screen>
  );
}
