import { onAuthStateChanged, signInWithEmailAndPassword, signOut, type Auth } from 'firebase/auth';
import { AppError } from '@domain/errors';
import { rethrowAsAppError } from './firebaseErrors';

export interface AuthService {
  /** Reports the uid, or null while signed out. The first report can wait for the network. */
  subscribeToUserId(listener: (userId: string | null) => void): () => void;
  getIdToken(): Promise<string>;
  signIn(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
}

export function createAuthService(auth: Auth): AuthService {
  return {
    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    async getIdToken() {
      await auth.authStateReady();
      if (!auth.currentUser) throw new AppError('UNAUTHENTICATED', 'auth.currentUser is null');
      return auth.currentUser.getIdToken().catch(rethrowAsAppError);
    },
    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(rethrowAsAppError);
    },
    signOut: () => signOut(auth),
  };
}
