import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {Button} from '@bhunadi/mobile/src/components/Button';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {FormCard} from '@bhunadi/mobile/src/components/form/FormCard';
import {FormTextInput} from '@bhunadi/mobile/src/components/form/FormTextInput';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {useAsyncAction} from '@bhunadi/mobile/src/hooks/useAsyncAction';
import {
  cancelSignIn,
  requestSignInCode,
  verifySignInCode,
} from '@bhunadi/mobile/src/model/account/accountActions';
import {createCodeStepSchema} from '@bhunadi/mobile/src/schemas/accountSchemas';
import {SignInStep} from '@bhunadi/mobile/src/screens/SignInScreen/components/SignInStep';
import {useAppDispatch} from '@bhunadi/mobile/src/store/hooks';

type Props = {email: string};

export const CodeStep = ({email}: Props): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const codeRequest = useAsyncAction(() => dispatch(requestSignInCode(email)));

  return (
    <SignInStep
      initialValues={{code: ''}}
      schema={createCodeStepSchema(t)}
      onSubmit={({code}) => dispatch(verifySignInCode(code))}>
      <FormCard>
        <Text>{t('signIn.codeSent', {email})}</Text>
        <FormTextInput
          name="code"
          label={t('signIn.code')}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
        />
        {codeRequest.status === 'succeeded' && (
          <Banner
            tone="success"
            icon="email-check-outline"
            message={t('signIn.resent')}
          />
        )}
        <ErrorBanner errorCode={codeRequest.errorCode} />
        <Button
          variant="secondary"
          label={t('signIn.resend')}
          isLoading={codeRequest.status === 'running'}
          onPress={codeRequest.run}
        />
        <Button
          variant="plain"
          label={t('signIn.changeEmail')}
          onPress={() => dispatch(cancelSignIn())}
        />
      </FormCard>
    </SignInStep>
  );
};
