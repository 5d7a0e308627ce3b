import {useField} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ROLES, type Role} from '@bhunadi/common/src/api/account';
import {InputFrame} from '@bhunadi/mobile/src/components/inputs/InputFrame';
import {OptionList} from '@bhunadi/mobile/src/components/inputs/OptionList';

export const RoleInput = (): ReactNode => {
  const {t} = useTranslation();
  const [{value}, , {setValue}] = useField<Role>('role');
  const options = ROLES.map(role => ({
    value: role,
    label: t(`profile.roles.${role}`),
    description: t(`profile.roleDescriptions.${role}`),
  }));

  return (
    <InputFrame label={t('profile.role')}>
      <OptionList
        options={options}
        selectedValue={value}
        onSelect={role => setValue(role)}
      />
    </InputFrame>
  );
};
