import type {ReactNode} from 'react';

import {CodeStep} from '@bhunadi/mobile/src/screens/SignInScreen/components/CodeStep';
import {EmailStep} from '@bhunadi/mobile/src/screens/SignInScreen/components/EmailStep';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

export const SignInScreen = (): ReactNode => {
  const pendingEmail = useAppSelector(
    state => state.account.pendingSignIn?.email,
  );
  return pendingEmail === undefined ? (
    <EmailStep />
  ) : (
    <CodeStep email={pendingEmail} />
  );
};
