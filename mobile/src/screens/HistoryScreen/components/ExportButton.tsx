import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {useAsyncAction} from '@bhunadi/mobile/src/hooks/useAsyncAction';
import {
  exportReadings,
  type ExportProgress,
} from '@bhunadi/mobile/src/model/reading/exportReadings';
import type {ReadingFilter} from '@bhunadi/mobile/src/model/reading/Reading';
import {useAppDispatch} from '@bhunadi/mobile/src/store/hooks';

type Props = {filter: ReadingFilter};

export const ExportButton = ({filter}: Props): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const csvExport = useAsyncAction(() =>
    dispatch(exportReadings(filter, setProgress)).finally(() =>
      setProgress(null),
    ),
  );

  return (
    <>
      <ErrorBanner errorCode={csvExport.errorCode} />
      <Button
        icon="file-export-outline"
        label={progress ? t('csv.progress', progress) : t('csv.export')}
        isLoading={csvExport.status === 'running'}
        onPress={csvExport.run}
      />
    </>
  );
};
