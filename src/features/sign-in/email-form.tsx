import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AppleOption } from './apple-option';
import { SignInErrorBanner } from './sign-in-error-banner';
import { codeRequestSchema, type Session } from '../../protocol/auth-schema';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { useAsyncAction } from '../../ui/use-async-action';

const resolver = zodResolver(codeRequestSchema);

type EmailFormProps = {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onSession: (session: Session) => Promise<void>;
};

export function EmailForm({ initialEmail, onCodeSent, onSession }: EmailFormProps): ReactElement {
  const { auth } = useServices();
  const [requestError, setRequestError] = useState<unknown>(null);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({ control, name: 'email' });

  const { runAction: submitForm, isRunning } = useAsyncAction(
    handleSubmit(async ({ email }) => {
      setRequestError(null);
      await auth.requestCode(email);
      onCodeSent(email);
    }),
    setRequestError,
  );

  return (
    <>
      <TextField
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
        error={fieldState.error?.message}
      />
      {requestError !== null && <SignInErrorBanner error={requestError} />}
      <Button
        icon={Mail}
        label={isRunning ? 'Sending…' : 'Send me a code'}
        isBusy={isRunning}
        onPress={submitForm}
      />
      <AppleOption onSession={onSession} onError={setRequestError} />
    </>
  );
}
