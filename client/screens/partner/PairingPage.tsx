import { useRoute, type RouteProp } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Problem } from '@/components/Notice';
import { Page } from '@/components/Page';
import { usePartnerActions } from '@/hooks/partnerActions';
import { useProfile } from '@/hooks/session';
import { useServerNow } from '@/hooks/time';
import { useTask } from '@/hooks/useTask';
import { useRoutes, type TabRoutes } from '@/navigation/routes';
import { TabHeader } from '../common/TabHeader';
import { EnterCodeSheet } from './EnterCodeSheet';
import { InviteCard } from './InviteCard';

export function PairingPage() {
  const routes = useRoutes();
  const inviteCode = useRoute<RouteProp<TabRoutes, 'Partner'>>().params?.inviteCode;
  const { createInvite } = usePartnerActions();
  const { run, busy, outcome } = useTask();
  const { invite } = useProfile();
  const now = useServerNow();
  const open = invite && invite.expiresAt > now ? invite : null;

  const footer = (
    <>
      <Problem center text={outcome} />
      {!open && (
        <Button
          tone="partner"
          label="Create invite"
          busy={busy}
          onPress={() => run(createInvite)}
        />
      )}
      <Button
        kind="plain"
        label="Enter code"
        onPress={() => routes.setParams({ inviteCode: '' })}
      />
    </>
  );
  return (
    <Page header={<TabHeader title="Partner" />} footer={footer}>
      {open && <InviteCard {...open} />}
      <EmptyState
        title="Wake up together"
        detail="Pair with one person, in the next room or ten time zones away. You see each other's mornings and can send a nudge."
      />
      {inviteCode !== undefined && (
        <EnterCodeSheet
          key={inviteCode}
          initial={inviteCode}
          onClose={() => routes.setParams({ inviteCode: undefined })}
        />
      )}
    </Page>
  );
}
