import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@bhunadi/mobile/src/components/Chip';
import {FullScreenDialog} from '@bhunadi/mobile/src/components/dialogs/FullScreenDialog';
import {EmptyState} from '@bhunadi/mobile/src/components/EmptyState';
import {OptionRow} from '@bhunadi/mobile/src/components/inputs/OptionRow';
import {SearchBox} from '@bhunadi/mobile/src/components/inputs/SearchBox';
import {PagedList} from '@bhunadi/mobile/src/components/PagedList';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import {useListFieldsInfiniteQuery} from '@bhunadi/mobile/src/model/field/fieldApi';

type Props = {field: Field | null; onChange: (fieldId: string | null) => void};

export const FieldFilter = ({field, onChange}: Props): ReactNode => {
  const {t} = useTranslation();
  const dialog = useDialog();
  const [search, setSearch] = useState('');
  const query = useListFieldsInfiniteQuery(
    dialog.isOpen ? {search, sortOrder: 'name', origin: null} : skipToken,
  );
  const label = field?.name ?? t('history.allFields');

  const selectAndClose = (fieldId: string | null): void => {
    dialog.close();
    setSearch('');
    onChange(fieldId);
  };

  return (
    <>
      <Chip
        icon="sprout"
        label={label}
        aria-label={`${t('history.fieldFilter')}: ${label}`}
        isSelected={field !== null}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <FullScreenDialog
          title={t('history.fieldFilter')}
          onClose={dialog.close}>
          <SearchBox
            placeholder={t('fields.search')}
            value={search}
            onChangeText={setSearch}
          />
          <PagedList
            query={query}
            search={search}
            header={
              <OptionRow
                label={t('history.allFields')}
                isSelected={field === null}
                onPress={() => selectAndClose(null)}
              />
            }
            renderItem={({id, name, clientName}) => (
              <OptionRow
                label={name}
                description={clientName ?? undefined}
                isSelected={id === field?.id}
                onPress={() => selectAndClose(id)}
              />
            )}
            emptyState={
              <EmptyState icon="magnify" message={t('general.noMatches')} />
            }
          />
        </FullScreenDialog>
      )}
    </>
  );
};
