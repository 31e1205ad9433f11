import { useState } from 'react';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/Field';
import { hasProblems, type FormProblems } from '@/hooks/account';
import { useSession } from '@/hooks/session';
import { useTask } from '@/hooks/useTask';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  action(password: string): Promise<FormProblems>;
  onClose(): void;
}

/** Asks the phone's own account to sign in again, by its password or by its provider. */
export function LoginDialog({ action, ...dialog }: Props) {
  const { login } = useSession();
  const [password, setPassword] = useState('');
  const { run, busy, outcome } = useTask<FormProblems>();
  const submit = () =>
    run(
      () => action(password),
      (problems) => hasProblems(problems) || dialog.onClose(),
    );
  return (
    <Dialog {...dialog} busy={busy} problem={outcome?.form ?? outcome?.email} onConfirm={submit}>
      {login.method === 'password' && (
        <Field
          secureTextEntry
          label="Password"
          autoCapitalize="none"
          autoComplete="current-password"
          value={password}
          problem={outcome?.password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
      )}
    </Dialog>
  );
}
