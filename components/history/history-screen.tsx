import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/shared/empty-state';
import { QueryView } from '@/components/shared/query-view';
import { VariantChips } from '@/components/shared/variant-chips';
import { OptionGroup } from '@/components/ui/option-group';
import { useHasSessions, useHistoryEntries } from '@/lib/hooks/use-history';
import type { HistoryFilter, SessionSource } from '@/types/session';

import { HistoryRow } from './history-row';

const NO_FILTER: HistoryFilter = { source: null, variantId: null };
const SOURCE_OPTIONS: readonly (SessionSource | null)[] = [null, 'free', 'program', 'custom'];

function FilteredHistory(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useHistoryEntries(filter);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <>
      <View className="gap-2 px-4 py-1">
        <OptionGroup
          label={t('history.sourceFilter')}
          options={SOURCE_OPTIONS.map((value) => ({
            value,
            label: t(`history.sources.${value ?? 'all'}`),
          }))}
          value={filter.source}
          onChange={(source) => setFilter({ ...filter, source })}
        />
        <VariantChips<null>
          leadingOptions={[{ value: null, label: t('history.allVariants') }]}
          value={filter.variantId}
          onChange={(variantId) => setFilter({ ...filter, variantId })}
        />
      </View>
      <QueryView query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              illustration={SearchX}
              title={t('history.noMatchTitle')}
              message={t('history.noMatchMessage')}
              action={{ label: t('history.clearFilters'), onPress: () => setFilter(NO_FILTER) }}
            />
          ) : (
            <FlatList
              // A new filter starts at the top.
              key={`${filter.source} ${filter.variantId}`}
              data={entries}
              contentContainerClassName="px-4 pb-4"
              windowSize={7}
              onEndReached={loadNextPage}
              renderItem={({ item, index }) => (
                <HistoryRow
                  entry={item}
                  isFirstOfDate={entries[index - 1]?.localDate !== item.localDate}
                  isLastOfDate={entries[index + 1]?.localDate !== item.localDate}
                />
              )}
            />
          )
        }
      </QueryView>
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.history')}>
      <QueryView query={useHasSessions()}>
        {(hasSessions) =>
          hasSessions ? (
            <FilteredHistory />
          ) : (
            <EmptyState
              illustration="classic"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
              action={{
                label: t('home.quickHold'),
                icon: Zap,
                onPress: () => router.navigate('/quick-hold'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
