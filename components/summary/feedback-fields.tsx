import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionGroup } from '@/components/ui/option-group';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { EFFORTS, isNoteValid, MAX_NOTE_LENGTH } from '@/lib/domain/session-draft';
import { countCharacters } from '@/lib/domain/text-input';
import { useSessionCommands } from '@/lib/hooks/use-active-session';
import type { SessionDraft } from '@/types/active-session';
import type { Effort } from '@/types/session';

/** The optional effort and note. */
export function FeedbackFields({ draft }: { draft: SessionDraft }): ReactElement {
  const { t } = useTranslation();
  const { editDraft } = useSessionCommands();
  const { effort, note } = draft;

  return (
    <>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{t('summary.effortQuestion')}</Text>
          {effort !== null && <Text variant="caption">{t(`summary.efforts.level${effort}`)}</Text>}
        </View>
        <OptionGroup<Effort | null>
          appearance="tiles"
          label={t('summary.effortQuestion')}
          options={EFFORTS.map((value) => ({
            value,
            label: String(value),
            accessibilityLabel: `${value}, ${t(`summary.efforts.level${value}`)}`,
          }))}
          value={effort}
          // Selecting the current value again clears it.
          onChange={(value) =>
            editDraft((current) => ({ ...current, effort: value === effort ? null : value }))
          }
        />
      </View>
      <TextField
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        label={t('summary.note')}
        placeholder={t('summary.notePlaceholder')}
        value={note}
        onChangeText={(text) => editDraft((current) => ({ ...current, note: text }))}
        error={isNoteValid(note) ? null : t('summary.noteError', { max: MAX_NOTE_LENGTH })}
        trailing={
          <Text variant="caption" isCompact>
            {countCharacters(note)}/{MAX_NOTE_LENGTH}
          </Text>
        }
      />
    </>
  );
}
