import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SessionController, SessionState } from './session-controller';

export const SessionContext = createContext<SessionController | null>(null);

export function useSession(): SessionController {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useSession().store, selectValue);
}
