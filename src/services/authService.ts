import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type Auth,
  type User,
} from 'firebase/auth';
import type { Language } from '@domain/catalog';
import { AppError, getErrorCode } from '@domain/errors';
import { rethrowAsAppError } from './firebaseErrors';

export interface AuthService {
  /** Reports the uid, or null while signed out. The first report can wait for the network. */
  subscribeToUserId(listener: (userId: string | null) => void): () => void;
  getIdToken(): Promise<string>;
  /** Refreshes a token that was issued before the account became a moderator. */
  ensureModeratorClaim(): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  signUp(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
  /** Makes the sign-in recent, as changing the password and deleting the account require. */
  confirmPassword(password: string): Promise<void>;
  changePassword(newPassword: string): Promise<void>;
  /** Also resolves for an address without an account, so that it reveals nothing. */
  sendPasswordReset(email: string, language: Language): Promise<void>;
  sendVerificationEmail(language: Language): Promise<void>;
  fetchIsEmailVerified(): Promise<boolean>;
}

async function hasModeratorClaim(user: User, forceRefresh: boolean): Promise<boolean> {
  const { claims } = await user.getIdTokenResult(forceRefresh).catch(rethrowAsAppError);
  return claims.moderator === true;
}

export function createAuthService(auth: Auth): AuthService {
  async function getCurrentUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new AppError('UNAUTHENTICATED', 'auth.currentUser is null');
    return auth.currentUser;
  }

  return {
    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    async getIdToken() {
      const user = await getCurrentUser();
      return user.getIdToken().catch(rethrowAsAppError);
    },
    async ensureModeratorClaim() {
      const user = await getCurrentUser();
      if ((await hasModeratorClaim(user, false)) || (await hasModeratorClaim(user, true))) return;
      throw new AppError('MODERATOR_REQUIRED', 'The refreshed token has no moderator claim');
    },
    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(rethrowAsAppError);
    },
    async signInWithToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(rethrowAsAppError);
    },
    async signUp(email, password) {
      await createUserWithEmailAndPassword(auth, email, password).catch(rethrowAsAppError);
    },
    signOut: () => signOut(auth),
    async confirmPassword(password) {
      const user = await getCurrentUser();
      const credential = EmailAuthProvider.credential(user.email ?? '', password);
      await reauthenticateWithCredential(user, credential).catch(rethrowAsAppError);
    },
    async changePassword(newPassword) {
      await updatePassword(await getCurrentUser(), newPassword).catch(rethrowAsAppError);
    },
    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      try {
        await sendPasswordResetEmail(auth, email).catch(rethrowAsAppError);
      } catch (error) {
        if (getErrorCode(error) !== 'INVALID_CREDENTIALS') throw error;
      }
    },
    async sendVerificationEmail(language) {
      auth.languageCode = language;
      await sendEmailVerification(await getCurrentUser()).catch(rethrowAsAppError);
    },
    async fetchIsEmailVerified() {
      const user = await getCurrentUser();
      await user.reload().catch(rethrowAsAppError);
      return user.emailVerified;
    },
  };
}
