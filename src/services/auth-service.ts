import type { Units } from '../engine/units/units';
import type { AppleSignIn, Session, User, UserUpdate } from '../protocol/auth-schema';

export type CodeVerification = { email: string; code: string; defaultUnits: Units };

/** Every method rejects with a BackendError. */
export type AuthService = {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (verification: CodeVerification) => Promise<Session>;
  signInWithApple: (signIn: AppleSignIn) => Promise<Session>;
  signOut: (token: string) => Promise<void>;
  getUser: (token: string) => Promise<User>;
  updateUser: (token: string, update: UserUpdate) => Promise<User>;
  deleteUser: (token: string) => Promise<void>;
};
