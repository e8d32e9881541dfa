import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { SyncStatus } from './sync-scheduler';
import type { Tone } from '../ui/theme';

type SyncDescription = { tone: Tone; icon: LucideIcon; title: string; message: string };

const SAVED_LOCALLY_MESSAGE = 'Your edits are saved on this device and will sync later.';

export const SYNC_DESCRIPTIONS: Record<SyncStatus, SyncDescription> = {
  off: {
    tone: 'neutral',
    icon: CloudOff,
    title: 'Saved on this device',
    message: 'Sign in to back up your decks and open them on your other devices.',
  },
  syncing: {
    tone: 'accent',
    icon: RefreshCw,
    title: 'Syncing…',
    message: 'You can keep working in the meantime.',
  },
  synced: {
    tone: 'pass',
    icon: CloudCheck,
    title: 'Synced just now',
    message: 'All your decks are backed up.',
  },
  unreachable: {
    tone: 'warn',
    icon: CloudOff,
    title: 'Can’t reach the server',
    message: SAVED_LOCALLY_MESSAGE,
  },
  failed: {
    tone: 'warn',
    icon: CloudAlert,
    title: 'Sync didn’t finish',
    message: SAVED_LOCALLY_MESSAGE,
  },
  expired: {
    tone: 'warn',
    icon: KeyRound,
    title: 'Your session has expired',
    message: 'Your edits are saved on this device. Sign in to sync them.',
  },
};
