import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../models/account';

interface SessionState {
  /** Absent before the first sign-in and after the user signs out. */
  account?: Account;
  /** The address of the last sign-in. */
  serverUrl?: string;
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(session, action: PayloadAction<{ userId: string; email: string; serverUrl: string }>) {
      const { userId, email, serverUrl } = action.payload;
      session.account = { userId, email, signedIn: true };
      session.serverUrl = serverUrl;
    },
    signedOut(session) {
      delete session.account;
    },
    sessionExpired(session) {
      if (session.account) {
        session.account.signedIn = false;
      }
    },
  },
  selectors: {
    selectAccount: session => session.account,
    selectIsSignedIn: session => session.account?.signedIn === true,
    selectLastServerUrl: session => session.serverUrl,
  },
});

export const { signedIn, signedOut, sessionExpired } = sessionSlice.actions;
export const { selectAccount, selectIsSignedIn, selectLastServerUrl } = sessionSlice.selectors;
