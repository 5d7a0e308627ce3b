import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {FormTextInput} from '@bhunadi/mobile/src/components/form/FormTextInput';
import {LanguageMenuRow} from '@bhunadi/mobile/src/components/LanguageMenuRow';
import {MenuCard} from '@bhunadi/mobile/src/components/MenuCard';
import {MenuRow} from '@bhunadi/mobile/src/components/MenuRow';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {requestSignInCode} from '@bhunadi/mobile/src/model/account/accountActions';
import {createEmailStepSchema} from '@bhunadi/mobile/src/schemas/accountSchemas';
import {ConsentCheckbox} from '@bhunadi/mobile/src/screens/SignInScreen/components/ConsentCheckbox';
import {SignInStep} from '@bhunadi/mobile/src/screens/SignInScreen/components/SignInStep';
import {useAppDispatch, useAppSelector} from '@bhunadi/mobile/src/store/hooks';

const SIGN_OUT_MESSAGE_KEYS = {
  sessionExpired: 'errors.unauthorized',
  accountDeleted: 'errors.accountDeleted',
} as const;

export const EmailStep = (): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const signOutReason = useAppSelector(state => state.account.signOutReason);

  return (
    <SignInStep
      initialValues={{email: '', isDisclaimerAccepted: false}}
      schema={createEmailStepSchema(t)}
      onSubmit={({email}) => dispatch(requestSignInCode(email))}>
      {signOutReason && (
        <Banner tone="info" message={t(SIGN_OUT_MESSAGE_KEYS[signOutReason])} />
      )}
      <Card>
        <FormTextInput
          name="email"
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card title={t('disclaimer.title')}>
        <Text>{t('disclaimer.full')}</Text>
        <ConsentCheckbox />
      </Card>
      <MenuCard>
        <MenuRow
          icon="shield-lock-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <LanguageMenuRow />
      </MenuCard>
    </SignInStep>
  );
};
