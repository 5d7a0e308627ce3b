import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {LANGUAGE_NAMES} from '@bhunadi/common/src/languages';
import {Chip} from '@bhunadi/mobile/src/components/Chip';
import {FullScreenDialog} from '@bhunadi/mobile/src/components/dialogs/FullScreenDialog';
import {OptionRow} from '@bhunadi/mobile/src/components/inputs/OptionRow';
import {PagedList} from '@bhunadi/mobile/src/components/PagedList';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import type {DiagnosisDetail} from '@bhunadi/mobile/src/model/diagnosis/Diagnosis';
import {useListFieldDiagnosesInfiniteQuery} from '@bhunadi/mobile/src/model/diagnosis/diagnosisApi';
import {
  formatDate,
  formatDateTime,
} from '@bhunadi/mobile/src/translations/formatDate';
import {joinDetails} from '@bhunadi/mobile/src/translations/joinDetails';

type Props = {
  label: string;
  detail: DiagnosisDetail;
  onSelect: (diagnosisId: string) => void;
};

export const DiagnosisSelector = ({
  label,
  detail,
  onSelect,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const dialog = useDialog();
  const query = useListFieldDiagnosesInfiniteQuery(detail.field.id);
  const captureDate = formatDate(detail.reading.capturedAt, t);

  const selectAndClose = (diagnosisId: string): void => {
    dialog.close();
    onSelect(diagnosisId);
  };

  return (
    <>
      <Text variant="label">{label}</Text>
      <Chip
        icon="menu-down"
        label={captureDate}
        aria-label={`${label}: ${captureDate}`}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <FullScreenDialog title={t('compare.choose')} onClose={dialog.close}>
          <PagedList
            query={query}
            renderItem={({id, capturedAt, createdAt, language}) => (
              <OptionRow
                label={formatDateTime(capturedAt, t)}
                description={joinDetails([
                  t('compare.analysedOn', {date: formatDate(createdAt, t)}),
                  LANGUAGE_NAMES[language],
                ])}
                isSelected={id === detail.diagnosis.id}
                onPress={() => selectAndClose(id)}
              />
            )}
          />
        </FullScreenDialog>
      )}
    </>
  );
};
