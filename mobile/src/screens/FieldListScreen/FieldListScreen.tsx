import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {Button} from '@bhunadi/mobile/src/components/Button';
import {DeleteFieldDialog} from '@bhunadi/mobile/src/components/dialogs/DeleteFieldDialog';
import {EmptyState} from '@bhunadi/mobile/src/components/EmptyState';
import {SearchBox} from '@bhunadi/mobile/src/components/inputs/SearchBox';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {PagedList} from '@bhunadi/mobile/src/components/PagedList';
import {usePosition} from '@bhunadi/mobile/src/hooks/usePosition';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import {useListFieldsInfiniteQuery} from '@bhunadi/mobile/src/model/field/fieldApi';
import {FieldRow} from '@bhunadi/mobile/src/screens/FieldListScreen/components/FieldRow';
import {QueueBanner} from '@bhunadi/mobile/src/screens/FieldListScreen/components/QueueBanner';
import {RestoreBanner} from '@bhunadi/mobile/src/screens/FieldListScreen/components/RestoreBanner';
import {SortBar} from '@bhunadi/mobile/src/screens/FieldListScreen/components/SortBar';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

export const FieldListScreen = (): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [fieldToDelete, setFieldToDelete] = useState<Field | null>(null);
  const sortOrder = useAppSelector(state => state.settings.fieldSortOrder);
  const isSortedByDistance = sortOrder === 'distance';
  const position = usePosition(useIsFocused() && isSortedByDistance);
  const origin =
    isSortedByDistance && position?.status === 'found'
      ? position.coordinates
      : null;
  const query = useListFieldsInfiniteQuery({search, sortOrder, origin});
  const matchCount = query.data?.pages[0].totalCount ?? 0;
  const hasNoFields =
    search === '' && query.currentData?.pages[0].totalCount === 0;

  return (
    <Screen
      isTab
      hasList
      title={t('fields.title')}
      footer={
        <Button
          icon="plus"
          label={t('fields.add')}
          onPress={() => navigation.navigate('FieldForm', {})}
        />
      }>
      {!hasNoFields && (
        <SearchBox
          placeholder={t('fields.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <PagedList
        query={query}
        search={search}
        header={
          <>
            <RestoreBanner />
            <QueueBanner />
            {matchCount > 0 && <SortBar fieldCount={matchCount} />}
            {isSortedByDistance && position && !origin && (
              <Banner
                tone="warning"
                icon="map-marker-off"
                message={t('fields.distanceUnavailable')}
              />
            )}
          </>
        }
        renderItem={field => (
          <FieldRow field={field} onDelete={() => setFieldToDelete(field)} />
        )}
        emptyState={
          hasNoFields ? (
            <EmptyState
              icon="sprout"
              title={t('fields.empty')}
              message={t('fields.emptyHint')}
            />
          ) : (
            <EmptyState icon="magnify" message={t('general.noMatches')} />
          )
        }
      />
      {fieldToDelete && (
        <DeleteFieldDialog
          field={fieldToDelete}
          onClose={() => setFieldToDelete(null)}
        />
      )}
    </Screen>
  );
};
