import { useState, type ReactElement } from 'react';

import { CodeInput } from './code-input';
import { ResendButton } from './resend-button';
import { SignInErrorBanner } from './sign-in-error-banner';
import { SIGN_IN_CODE_LENGTH, signInCodeSchema, type Session } from '../../protocol/auth-schema';
import { getBackendErrorCode } from '../../services/backend-error';
import { useServices } from '../../services/services';
import { useDefaultUnits } from '../../session/use-default-units';
import { Button } from '../../ui/button';
import { useAsyncAction } from '../../ui/use-async-action';

type CodeFormProps = { email: string; onSession: (session: Session) => Promise<void> };

export function CodeForm({ email, onSession }: CodeFormProps): ReactElement {
  const { auth } = useServices();
  const defaultUnits = useDefaultUnits();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [requestError, setRequestError] = useState<unknown>(null);

  function handleVerifyError(error: unknown): void {
    if (getBackendErrorCode(error) === 'invalid_code') {
      setCode('');
      setCodeError('Code invalid or expired');
    } else {
      setRequestError(error);
    }
  }

  const { runAction: verifyCode, isRunning } = useAsyncAction(async (enteredCode: string) => {
    const { error } = signInCodeSchema.safeParse(enteredCode);
    setCodeError(error?.issues[0].message);
    setRequestError(null);
    if (!error) await onSession(await auth.verifyCode({ email, code: enteredCode, defaultUnits }));
  }, handleVerifyError);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setCodeError(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    setRequestError(null);
    await auth.requestCode(email);
    changeCode('');
  }

  return (
    <>
      <CodeInput code={code} error={codeError} onChange={changeCode} />
      {requestError !== null && <SignInErrorBanner error={requestError} />}
      <Button label="Verify code" isBusy={isRunning} onPress={() => verifyCode(code)} />
      <ResendButton onResend={resendCode} onError={setRequestError} />
    </>
  );
}
