import { useState } from 'react';
import { Section } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Row, RowGroup } from '@/components/Row';
import { useAccountActions } from '@/hooks/account';
import { useTask } from '@/hooks/useTask';
import { LoginDialog } from '../common/LoginDialog';

export function LeaveRows() {
  const { divertToChallenge, signOut, deleteAccount } = useAccountActions();
  const { run, busy } = useTask<void>();
  const [open, setOpen] = useState<'signOut' | 'delete' | null>(null);
  const ask = (question: typeof open) => divertToChallenge() || setOpen(question);
  const close = () => setOpen(null);
  return (
    <Section title="Leaving">
      <RowGroup>
        <Row icon="log-out" tone="cost" label="Sign out" onPress={() => ask('signOut')} />
        <Row icon="trash-2" tone="cost" label="Delete account" onPress={() => ask('delete')} />
      </RowGroup>
      {open === 'signOut' && (
        <Dialog
          destructive
          title="Sign out?"
          message="Your alarms will not ring on this phone until you sign in again."
          confirmLabel="Sign out"
          busy={busy}
          onConfirm={() => run(signOut, close)}
          onClose={close}
        />
      )}
      {open === 'delete' && (
        <LoginDialog
          destructive
          title="Delete your account?"
          message="Your alarms, history and pairing are removed for good. This does not cancel a subscription, which you do in the store. Sign in once more to confirm."
          confirmLabel="Delete account"
          action={deleteAccount}
          onClose={close}
        />
      )}
    </Section>
  );
}
