import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { Subject } from 'rxjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readSettings, writeSettings, writeToken, type SessionSettings } from './stored-session';
import type { SyncStatus } from './sync-scheduler';
import { openWorkspace, type Workspace } from './workspace';
import type { Units } from '../engine/units/units';
import type { Session, UserUpdate } from '../protocol/auth-schema';
import type { AccountServices } from '../services/account-services';
import { BackendError } from '../services/backend-error';
import { openProjectDatabase } from '../storage/project-database';

export type SessionState = {
  settings: SessionSettings;
  workspace: Workspace;
  syncStatus: SyncStatus;
  /** True when a change of account could not open its database. A new controller completes it. */
  hasStorageError: boolean;
};

export type SessionController = {
  store: StoreApi<SessionState>;
  skipSignIn: () => Promise<void>;
  signIn: (session: Session) => Promise<void>;
  /** Hides the account's projects. Its database, with any unsynced edit, stays on the device. */
  signOut: () => Promise<void>;
  /** Rejects with a BackendError, and erases nothing, unless the server deletes the account. */
  deleteAccount: () => Promise<void>;
  setDefaultUnits: (units: Units) => Promise<void>;
  setDisplayName: (displayName: string | null) => Promise<void>;
  requestSync: () => Promise<void>;
  close: () => Promise<void>;
};

/** Derives the state from storage alone, so a launch completes any interrupted change of account. */
async function loadState(services: AccountServices): Promise<SessionState> {
  const { deletedUserId, ...otherSettings } = await readSettings(services.preferences);
  const settings = { ...otherSettings, deletedUserId: null };
  if (deletedUserId !== null) {
    const deletedDatabase = await openProjectDatabase(services.storage, deletedUserId);
    await deletedDatabase.remove();
    await writeSettings(services.preferences, settings);
  }
  const workspace = await openWorkspace(services, settings.user?.id ?? null);
  return { settings, workspace, syncStatus: workspace.initialSyncStatus, hasStorageError: false };
}

/** Restores the stored session and starts its sync. It never waits for the network. */
export async function openSession(services: AccountServices): Promise<SessionController> {
  const { auth, preferences, secureStorage } = services;
  const initialState = await loadState(services);
  const store = createStore(() => initialState);
  const mutex = new Mutex();
  const profileEdit$ = new Subject<void>();

  async function updateSettings(changes: Partial<SessionSettings>): Promise<void> {
    const settings = { ...store.getState().settings, ...changes };
    if (isEqual(settings, store.getState().settings)) return;
    await writeSettings(preferences, settings);
    store.setState({ settings });
  }

  async function updateProfile(update: UserUpdate): Promise<void> {
    const { user, unsentProfileUpdate } = store.getState().settings;
    if (!user) return;
    await updateSettings({
      user: { ...user, ...update },
      unsentProfileUpdate: { ...unsentProfileUpdate, ...update },
    });
    profileEdit$.next();
  }

  async function syncProfile(token: string): Promise<void> {
    const { settings, workspace } = store.getState();
    if (workspace.token !== token) return;

    const update = settings.unsentProfileUpdate;
    const user = await (update ? auth.updateUser(token, update) : auth.getUser(token));
    await mutex.runExclusive(async () => {
      const isResponseCurrent = store.getState().settings === settings;
      if (isResponseCurrent) await updateSettings({ user, unsentProfileUpdate: null });
    });
  }

  function startSync(): void {
    store.getState().workspace.startSync({
      profileEdit$,
      syncProfile,
      onStatusChange: (syncStatus) => store.setState({ syncStatus }),
    });
  }

  /** The write of the settings commits the change; every later step can be repeated. */
  async function switchAccount(changes: Partial<SessionSettings>): Promise<void> {
    const previous = store.getState();
    const isSameUser = changes.user?.id === previous.settings.user?.id;
    const unsentProfileUpdate = isSameUser ? previous.settings.unsentProfileUpdate : null;
    const settings = { ...previous.settings, ...changes, unsentProfileUpdate, isOnboarded: true };
    await writeSettings(preferences, settings);
    try {
      await previous.workspace.close();
      store.setState(await loadState(services));
      startSync();
    } catch {
      store.setState({ settings, hasStorageError: true });
    }
  }

  startSync();

  return {
    store,

    skipSignIn: () => mutex.runExclusive(() => updateSettings({ isOnboarded: true })),

    signIn: (session) =>
      mutex.runExclusive(async () => {
        await writeToken(secureStorage, session);
        await switchAccount({ user: session.user });
      }),

    signOut: () =>
      mutex.runExclusive(async () => {
        const { token } = store.getState().workspace;
        await switchAccount({ user: null });
        // Sign-out works offline: the device has erased the token, and the server expires it.
        if (token !== null) void Promise.allSettled([auth.signOut(token)]);
      }),

    deleteAccount: () =>
      mutex.runExclusive(async () => {
        const { settings, workspace } = store.getState();
        if (settings.user === null || workspace.token === null) {
          throw new BackendError('unauthorized', 'deleteAccount requires a session token');
        }
        await auth.deleteUser(workspace.token);
        await switchAccount({ user: null, deletedUserId: settings.user.id });
      }),

    setDefaultUnits: (units) =>
      mutex.runExclusive(() =>
        store.getState().settings.user
          ? updateProfile({ defaultUnits: units })
          : updateSettings({ guestUnits: units }),
      ),

    setDisplayName: (displayName) => mutex.runExclusive(() => updateProfile({ displayName })),

    requestSync: () => store.getState().workspace.requestSync(),

    close: () => mutex.runExclusive(() => store.getState().workspace.close()),
  };
}
