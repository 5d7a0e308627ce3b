import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@bhunadi/mobile/src/components/Chip';
import {OptionDialog} from '@bhunadi/mobile/src/components/dialogs/OptionDialog';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import {useSettingsUpdate} from '@bhunadi/mobile/src/hooks/useSettingsUpdate';
import {FIELD_SORT_ORDERS} from '@bhunadi/mobile/src/model/field/fieldSort';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

type Props = {fieldCount: number};

export const SortBar = ({fieldCount}: Props): ReactNode => {
  const {t} = useTranslation();
  const dialog = useDialog();
  const settingsUpdate = useSettingsUpdate();
  const sortOrder = useAppSelector(state => state.settings.fieldSortOrder);
  const sortLabel = t(`fields.sortOrders.${sortOrder}`);

  return (
    <Row wrap justify="space-between">
      <Text variant="label">{t('fields.count', {count: fieldCount})}</Text>
      <Chip
        icon="sort"
        label={sortLabel}
        aria-label={`${t('fields.sortBy')}: ${sortLabel}`}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <OptionDialog
          title={t('fields.sortBy')}
          options={FIELD_SORT_ORDERS.map(value => ({
            value,
            label: t(`fields.sortOrders.${value}`),
          }))}
          selectedValue={sortOrder}
          onSelect={fieldSortOrder => settingsUpdate.run({fieldSortOrder})}
          onClose={dialog.close}
        />
      )}
    </Row>
  );
};
