import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/screen';
import { StackContent } from '@/components/layout/screen-content';
import { DeleteButton } from '@/components/shared/delete-button';
import { NotFoundState } from '@/components/shared/not-found-screen';
import { QueryView } from '@/components/shared/query-view';
import { SetTable } from '@/components/shared/set-table';
import { TotalHoldTime } from '@/components/shared/total-hold-time';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { toTimeOfDay } from '@/lib/domain/local-date';
import { useDateFormats } from '@/lib/hooks/use-calendar';
import { useDeleteSession, useSessionDetail } from '@/lib/hooks/use-history';
import { formatSessionTitle, joinLabels } from '@/lib/i18n/labels';
import { useServices } from '@/lib/services/context';
import type { SessionDetail } from '@/types/session';

import { SessionBadges } from './session-badges';

function LabelledValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Card accessible className="gap-1">
      <Text variant="caption">{label}</Text>
      <Text>{value}</Text>
    </Card>
  );
}

function DetailContent({ detail: { entry, setResults } }: { detail: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTimeOfDay } = useDateFormats();
  const startTime = toTimeOfDay(useServices().clock.toLocalTime(entry.startedAt));
  const { effort, note } = entry;
  const unreachedCount = entry.plannedSetCount - setResults.length;

  return (
    <StackContent>
      <View className="items-center gap-0.5">
        <Text role="heading" variant="title" className="text-center">
          {formatSessionTitle(t, entry)}
        </Text>
        <Text variant="caption" className="mb-2">
          {joinLabels(formatRelativeDate(entry.localDate), formatTimeOfDay(startTime))}
        </Text>
        <TotalHoldTime session={entry} />
        <View className="mt-1 flex-row gap-2">
          <SessionBadges entry={entry} />
        </View>
      </View>
      <SetTable
        rows={setResults}
        footnote={unreachedCount > 0 ? t('history.unreachedSets', { count: unreachedCount }) : null}
      />
      {effort !== null && (
        <LabelledValue
          label={t('history.effort')}
          value={joinLabels(
            t(`summary.efforts.level${effort}`),
            t('history.effortValue', { effort }),
          )}
        />
      )}
      {note !== null && <LabelledValue label={t('summary.note')} value={note} />}
    </StackContent>
  );
}

export function SessionDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSessionDetail(id);
  const deletion = useDeleteSession();

  return (
    <Screen
      title={t('history.detailTitle')}
      exit="back"
      action={
        query.data && (
          <DeleteButton
            label={t('history.delete')}
            confirmationTitle={t('history.deleteTitle')}
            confirmationMessage={t('history.deleteMessage')}
            onDelete={() => deletion.mutate(id, { onSuccess: navigateBack })}
          />
        )
      }
    >
      <QueryView query={query}>
        {/* After its own deletion the screen stays blank while it closes. */}
        {(detail) =>
          detail ? <DetailContent detail={detail} /> : deletion.isIdle && <NotFoundState />
        }
      </QueryView>
    </Screen>
  );
}
