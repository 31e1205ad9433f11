import { openURL } from 'expo-linking';
import { useState } from 'react';
import { formatMoney } from '@shared/format/amounts';
import { MAX_LENGTH } from '@shared/limits';
import { soundById } from '@shared/sounds';
import { Section } from '@/components/Card';
import { NameDialog } from '@/components/NameDialog';
import { Page } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import { useNotificationPermission } from '@/hooks/alarms';
import { useApp } from '@/hooks/app';
import { usePreferenceActions } from '@/hooks/preferences';
import { useSnoozePrices } from '@/hooks/prices';
import { useProActions } from '@/hooks/pro';
import { useProfile, useSession } from '@/hooks/session';
import { useClockFormat } from '@/hooks/time';
import { useTask } from '@/hooks/useTask';
import { useRoutes } from '@/navigation/routes';
import { BackHeader } from '../common/BackHeader';
import { ProSheet } from '../common/ProSheet';
import { CapSheet } from './CapSheet';
import { LeaveRows } from './LeaveRows';

const PERMISSIONS = { granted: 'Allowed', denied: 'Denied', undetermined: 'Not allowed yet' };
const PLANS = { none: 'Monthly or lifetime', subscription: 'Monthly', lifetime: 'Lifetime' };

export function SettingsScreen() {
  const routes = useRoutes();
  const { toast, services } = useApp();
  const { email } = useSession().login;
  const { displayName, defaultSoundId, monthlyCapCents, proStatus } = useProfile();
  const { timeZone } = useClockFormat();
  const { currency } = useSnoozePrices()('t099');
  const permission = useNotificationPermission();
  const { setDisplayName } = usePreferenceActions();
  const { restorePurchases } = useProActions();
  const restoring = useTask<string>();
  const [open, setOpen] = useState<'name' | 'cap' | 'pro' | null>(null);
  const close = () => setOpen(null);

  return (
    <Page header={<BackHeader title="Settings" />}>
      <Section title="Account">
        <RowGroup>
          <Row icon="mail" label="Account" value={email} />
          <Row
            icon="user"
            label="Display name"
            value={displayName}
            onPress={() => setOpen('name')}
          />
        </RowGroup>
      </Section>
      <Section title="Alarms">
        <RowGroup>
          <Row
            icon="music"
            label="Default sound"
            value={soundById(defaultSoundId).name}
            onPress={() => routes.navigate('DefaultSound')}
          />
          <Row icon="globe" label="Time zone" value={timeZone.replaceAll('_', ' ')} />
          <Row
            icon="bell"
            tone={permission === 'granted' ? 'awake' : 'cost'}
            label="Notifications"
            value={permission && PERMISSIONS[permission]}
            onPress={() => routes.navigate('Readiness')}
          />
          <Row
            icon="credit-card"
            tone="cost"
            label="Monthly snooze cap"
            value={
              monthlyCapCents === null
                ? 'None'
                : formatMoney({ amountCents: monthlyCapCents, currency })
            }
            onPress={() => setOpen('cap')}
          />
        </RowGroup>
      </Section>
      <Section title="Pro">
        <RowGroup>
          <Row
            icon="star"
            tone="partner"
            label={proStatus === 'none' ? 'Get Pro' : 'Twinbell Pro'}
            value={PLANS[proStatus]}
            onPress={proStatus === 'lifetime' ? undefined : () => setOpen('pro')}
          />
          <Row
            icon="refresh-cw"
            tone="partner"
            label="Restore purchases"
            value={restoring.busy ? 'Asking the store…' : undefined}
            onPress={() => restoring.run(restorePurchases, toast)}
          />
        </RowGroup>
      </Section>
      <Section title="About">
        <RowGroup>
          <Row
            icon="life-buoy"
            tone="secondary"
            label="Support"
            onPress={() => openURL(services.links.support)}
          />
          <Row
            icon="file-text"
            tone="secondary"
            label="Terms"
            onPress={() => openURL(services.links.terms)}
          />
          <Row
            icon="shield"
            tone="secondary"
            label="Privacy"
            onPress={() => openURL(services.links.privacy)}
          />
        </RowGroup>
      </Section>
      <LeaveRows />
      {open === 'name' && (
        <NameDialog
          title="Your name"
          label="Display name"
          initial={displayName}
          limit={MAX_LENGTH.displayName}
          onSave={setDisplayName}
          onClose={close}
        />
      )}
      {open === 'cap' && <CapSheet onClose={close} />}
      {open === 'pro' && (
        <ProSheet reason="More alarms, and more ways to prove that you are up." onClose={close} />
      )}
    </Page>
  );
}
