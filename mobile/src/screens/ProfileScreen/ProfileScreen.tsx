import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DISPLAY_NAME_MAX_LENGTH} from '@bhunadi/common/src/limits';
import {FormCard} from '@bhunadi/mobile/src/components/form/FormCard';
import {FormScreen} from '@bhunadi/mobile/src/components/form/FormScreen';
import {FormTextInput} from '@bhunadi/mobile/src/components/form/FormTextInput';
import {updateProfile} from '@bhunadi/mobile/src/model/account/accountActions';
import {createProfileSchema} from '@bhunadi/mobile/src/schemas/accountSchemas';
import {RoleInput} from '@bhunadi/mobile/src/screens/ProfileScreen/components/RoleInput';
import {useAppDispatch, useAppSelector} from '@bhunadi/mobile/src/store/hooks';

export const ProfileScreen = (): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(state => state.account.profile);

  return (
    profile && (
      <FormScreen
        title={t('profile.title')}
        initialValues={{displayName: profile.displayName, role: profile.role}}
        schema={createProfileSchema(t)}
        onSubmit={update => dispatch(updateProfile(update))}>
        <FormCard>
          <FormTextInput
            name="displayName"
            label={t('profile.name')}
            hint={t('profile.nameHint')}
            maxLength={DISPLAY_NAME_MAX_LENGTH}
            autoCapitalize="words"
            autoComplete="name"
          />
          <RoleInput />
        </FormCard>
      </FormScreen>
    )
  );
};
