import { deleteAccount, divertToChallenge, signOut } from '@/flows/account/leave';
import { confirmLogin, formProblemsOf, hasProblems, resetPassword } from '@/flows/account/signIn';
import { signIn, signInWithProvider, signUp, type FormProblems } from '@/flows/account/signIn';
import { useApp } from './app';
import { useBound, useSession } from './session';

export { hasProblems, type FormProblems };

const SIGN_IN_FLOWS = { resetPassword, signIn, signInWithProvider, signUp };

export const useSignInActions = () => useBound(useApp(), SIGN_IN_FLOWS);

export function useAccountActions() {
  const app = useApp();
  const session = useSession();
  return {
    divertToChallenge: () => divertToChallenge(session),
    signOut: () => signOut(app, session),
    deleteAccount: (password: string) => deleteAccount(app, session, password),
    signInAgain: (password: string): Promise<FormProblems> =>
      confirmLogin(session, password).then(() => ({}), formProblemsOf),
  };
}
