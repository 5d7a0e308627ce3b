import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {SoilType} from '@bhunadi/common/src/soilTypes';
import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {SoilTypeDialog} from '@bhunadi/mobile/src/components/dialogs/SoilTypeDialog';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {useAsyncAction} from '@bhunadi/mobile/src/hooks/useAsyncAction';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import {useSaveFieldMutation} from '@bhunadi/mobile/src/model/field/fieldApi';

type Props = {field: Field};

/** Replaces the water gauge for a field without a soil type, and sets one without leaving the screen. */
export const SoilTypePrompt = ({field}: Props): ReactNode => {
  const {t} = useTranslation();
  const dialog = useDialog();
  const [saveField] = useSaveFieldMutation();
  const saving = useAsyncAction((soilType: SoilType | null) =>
    saveField({fieldId: field.id, input: {...field, soilType}}).unwrap(),
  );

  return (
    <>
      <Banner
        tone="info"
        icon="water-alert"
        message={t('water.needsSoilType')}
        action={{label: t('water.setSoilType'), onPress: dialog.open}}
      />
      <ErrorBanner errorCode={saving.errorCode} />
      {dialog.isOpen && (
        <SoilTypeDialog
          selectedValue={null}
          onSelect={saving.run}
          onClose={dialog.close}
        />
      )}
    </>
  );
};
