import { createContext, use } from 'react';
import type { SessionManager } from './SessionManager';
import type { UserSession } from './UserSession';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<UserSession | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (!sessionManager) throw new Error('useSessionManager must be called inside SessionManagerContext');
  return sessionManager;
}

export function useSession(): UserSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called on a signed-in route');
  return session;
}
