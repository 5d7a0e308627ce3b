import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@bhunadi/mobile/src/components/EmptyState';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {PagedList} from '@bhunadi/mobile/src/components/PagedList';
import {ReadingCard} from '@bhunadi/mobile/src/components/reading/ReadingCard';
import {useGetFieldQuery} from '@bhunadi/mobile/src/model/field/fieldApi';
import {useListReadingsInfiniteQuery} from '@bhunadi/mobile/src/model/reading/readingApi';
import {
  DateFilter,
  type DateRange,
} from '@bhunadi/mobile/src/screens/HistoryScreen/components/DateFilter';
import {ExportButton} from '@bhunadi/mobile/src/screens/HistoryScreen/components/ExportButton';
import {FieldFilter} from '@bhunadi/mobile/src/screens/HistoryScreen/components/FieldFilter';

export const HistoryScreen = (): ReactNode => {
  const {t} = useTranslation();
  const [fieldId, setFieldId] = useState<string | null>(null);
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  // Deleting the chosen field also removes it from the filter.
  const field = useGetFieldQuery(fieldId ?? skipToken).currentData ?? null;
  const filter = {fieldId: field?.id, ...dateRange};
  const query = useListReadingsInfiniteQuery(filter);
  const hasReadings = Boolean(query.data?.pages[0].items.length);

  return (
    <Screen
      isTab
      hasList
      title={t('history.title')}
      footer={hasReadings && <ExportButton filter={filter} />}>
      <PagedList
        query={query}
        header={
          <Row wrap>
            <FieldFilter field={field} onChange={setFieldId} />
            <DateFilter dateRange={dateRange} onChange={setDateRange} />
          </Row>
        }
        renderItem={reading => (
          <ReadingCard reading={reading} title={reading.field.name} />
        )}
        emptyState={
          field || dateRange ? (
            <EmptyState
              icon="filter-off-outline"
              title={t('history.noMatches')}
              message={t('history.noMatchesHint')}
            />
          ) : (
            <EmptyState
              icon="history"
              title={t('fields.noReadings')}
              message={t('history.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
};
