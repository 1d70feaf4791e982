import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import { EmptyLog } from '@/components/logbook/empty-log';
import { FilterSheet } from '@/components/logbook/filter-sheet';
import { SubscriberSection } from '@/components/logbook/subscriber-section';
import { YearHeatmap } from '@/components/logbook/year-heatmap';
import { SessionRow } from '@/components/sessions/session-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { space } from '@/constants/theme';
import { yearOf } from '@/core/logbook/year-grid';
import type { Session } from '@/core/sessions/session';
import { useHistory } from '@/hooks/logbook/use-history';
import { useLiveRead } from '@/hooks/use-live-read';
import { useToday } from '@/hooks/use-today';
import { NO_FILTER, readFirstYear } from '@/lib/logbook/history-reads';

const renderSession: ListRenderItem<Session> = ({ item }) => <SessionRow session={item} />;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const [isFiltering, setFiltering] = useState(false);
  const { sessions, total, loadMore } = useHistory(filter);
  const thisYear = yearOf(useToday());
  const years = { min: useLiveRead(readFirstYear) ?? thisYear, max: thisYear };
  if (total === undefined) return <Screen />;

  const number = Object.values(filter).filter(Boolean).length;
  const header = (
    <View style={styles.header}>
      <SubscriberSection feature="heatmap">
        <YearHeatmap key={filter.year} initialYear={filter.year ?? thisYear} years={years} />
      </SubscriberSection>
      <Section
        title={t('logbook.sessionCount', { count: total })}
        trailing={
          <Button
            variant="quiet"
            icon="filter-variant"
            label={number ? t('logbook.filters.active', { number }) : t('logbook.filters.title')}
            onPress={() => setFiltering(true)}
            testID="history-filters"
          />
        }
      />
    </View>
  );
  const empty = number ? (
    <EmptyState
      icon="filter-variant"
      title={t('logbook.history.noMatchTitle')}
      message={t('logbook.history.noMatchMessage')}
      action={{ label: t('logbook.filters.clear'), onPress: () => setFilter(NO_FILTER) }}
    />
  ) : (
    <EmptyLog message={t('logbook.history.emptyMessage')} />
  );

  return (
    <Screen scroll={false}>
      <FlatList
        testID="history-list"
        data={sessions}
        renderItem={renderSession}
        onEndReached={loadMore}
        windowSize={5}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.list}
      />
      {isFiltering && (
        <FilterSheet
          filter={filter}
          years={years}
          onChange={setFilter}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.gap, padding: space.gutter, paddingTop: space.gap },
  header: { gap: space.gap },
});
