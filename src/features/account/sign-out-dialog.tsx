import type { ReactElement } from 'react';

import { showSaveFailure } from './show-save-failure';
import { useSession, useSessionState } from '../../session/session-context';
import { Dialog } from '../../ui/dialog';
import { useAsyncAction } from '../../ui/use-async-action';

const SYNCED_TEXT = {
  title: 'Sign out?',
  message: 'Your decks are backed up. They will be hidden on this device until you sign in again.',
};
const UNSYNCED_TEXT = {
  title: 'Sign out before syncing?',
  message:
    'Your latest edits may not be backed up yet. They stay hidden on this device and will sync the next time you sign in here.',
};

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const session = useSession();
  const isSynced = useSessionState((state) => state.syncStatus === 'synced');
  const { runAction: signOut, isRunning } = useAsyncAction(
    () => session.signOut().finally(onClose),
    showSaveFailure,
  );
  return (
    <Dialog
      {...(isSynced ? SYNCED_TEXT : UNSYNCED_TEXT)}
      confirmLabel="Sign out"
      isBusy={isRunning}
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
