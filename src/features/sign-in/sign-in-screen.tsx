import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';

import { CodeForm } from './code-form';
import { EmailForm } from './email-form';
import { SignInLayout } from './sign-in-layout';
import { SIGN_IN_CODE_TTL_MINUTES, type Session } from '../../protocol/auth-schema';
import { useSession } from '../../session/session-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useAsyncAction } from '../../ui/use-async-action';
import { useCloseScreen } from '../../ui/use-close-screen';
import { WRITE_FAILURE_HINT } from '../../ui/write-failure-hint';

const WELCOME_TEXT = {
  title: 'Plan your deck',
  message: 'Sign in to keep your designs backed up and on every device. No password needed.',
};
const GUEST_TEXT = {
  title: 'Sign in',
  message: 'The decks on this device will move to your account. New here? Signing in creates one.',
};
const EXPIRED_TEXT = {
  title: 'Sign in again',
  message: 'Use the same account to sync the edits that you made on this device.',
};

export function SignInScreen(): ReactElement {
  const controller = useSession();
  const closeScreen = useCloseScreen();
  // A snapshot, so that the screen does not change while it animates out after the sign-in.
  const [{ user, isOnboarded }] = useState(controller.store.getState().settings);
  const [email, setEmail] = useState(user?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function completeSignIn(session: Session): Promise<void> {
    await controller.signIn(session);
    closeScreen();
  }

  function showCodeForm(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  const { runAction: skipSignIn } = useAsyncAction(
    () => controller.skipSignIn().then(closeScreen),
    () => toast.error('Couldn’t continue', { description: WRITE_FAILURE_HINT }),
  );

  if (isCodeSent) {
    return (
      <SignInLayout
        title="Check your inbox"
        message={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_TTL_MINUTES} minutes.`}
        onBack={() => setIsCodeSent(false)}
      >
        <CodeForm email={email} onSession={completeSignIn} />
      </SignInLayout>
    );
  }

  const emailForm = (
    <EmailForm initialEmail={email} onCodeSent={showCodeForm} onSession={completeSignIn} />
  );
  if (isOnboarded) {
    return (
      <SignInLayout {...(user ? EXPIRED_TEXT : GUEST_TEXT)} onBack={closeScreen}>
        {emailForm}
      </SignInLayout>
    );
  }
  return (
    <SignInLayout {...WELCOME_TEXT}>
      {emailForm}
      <View>
        <Button variant="plain" label="Skip" onPress={skipSignIn} />
        <Text variant="caption" color="textMuted" align="center">
          Your decks stay on this device until you sign in.
        </Text>
      </View>
    </SignInLayout>
  );
}
