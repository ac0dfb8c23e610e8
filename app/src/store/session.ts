import { create } from 'zustand';

/** What the sign-in screen says about how the last session ended. */
export type Farewell = 'accountDeleted' | 'sessionEnded';

interface Session {
  /** False until the keystore and the saved cache have been read. */
  ready: boolean;
  token: string | null;
  /** The server's erasure mark that the cached data belongs to. */
  erasureMark: string | null;
  /** "Delete account" got no answer, so a 401 that follows means that it went through. */
  deletionUnanswered: boolean;
  farewell: Farewell | null;
}

export const SIGNED_OUT = {
  token: null,
  erasureMark: null,
  deletionUnanswered: false,
  farewell: null,
} as const;

export const useSession = create<Session>(() => ({
  ready: false,
  ...SIGNED_OUT,
}));
