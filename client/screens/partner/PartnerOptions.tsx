import { useState } from 'react';
import type { StatusView } from '@shared/partner/view';
import { Section } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Row, RowGroup, SwitchRow } from '@/components/Row';
import { CHALLENGES } from '@/constants/wording';
import { usePartnerActions } from '@/hooks/partnerActions';
import { usePreferenceActions } from '@/hooks/preferences';
import { useIsPro, useProfile } from '@/hooks/session';
import { useTask } from '@/hooks/useTask';
import { useRoutes } from '@/navigation/routes';
import { ProSheet } from '../common/ProSheet';
import { CheckInSheet } from './CheckInSheet';
import { VisibilitySheet } from './VisibilitySheet';

export function PartnerOptions({ partner }: { partner: StatusView }) {
  const routes = useRoutes();
  const { nudgesMuted, checkIn } = useProfile();
  const isPro = useIsPro();
  const { unpair } = usePartnerActions();
  const { setPreferences } = usePreferenceActions();
  const { run, busy, outcome } = useTask();
  const [open, setOpen] = useState<'pro' | 'checkIn' | 'visibility' | 'unpair' | null>(null);
  const close = () => setOpen(null);
  return (
    <Section title="Together">
      <RowGroup>
        <Row
          icon={isPro ? CHALLENGES.partner.icon : 'lock'}
          tone="partner"
          label="Write partner challenge"
          value={isPro ? undefined : 'Pro'}
          onPress={() => (isPro ? routes.navigate('Questions') : setOpen('pro'))}
        />
        <Row
          icon="clock"
          tone="partner"
          label="Check-in reminder"
          value={checkIn ? `${checkIn.afterMinutes} min` : 'Off'}
          onPress={() => setOpen('checkIn')}
        />
        <SwitchRow
          icon="bell-off"
          tone="partner"
          label="Mute nudges"
          detail={`${partner.name} is told.`}
          value={nudgesMuted}
          onChange={(muted) => setPreferences({ nudgesMuted: muted })}
        />
        <Row
          icon="eye"
          tone="partner"
          label="What my partner sees"
          onPress={() => setOpen('visibility')}
        />
        <Row icon="user-minus" tone="cost" label="Unpair" onPress={() => setOpen('unpair')} />
      </RowGroup>
      {open === 'pro' && (
        <ProSheet
          reason={`Write the question that ${partner.name} must answer to stop the alarm.`}
          onClose={close}
        />
      )}
      {open === 'checkIn' && <CheckInSheet name={partner.name} onClose={close} />}
      {open === 'visibility' && <VisibilitySheet onClose={close} />}
      {open === 'unpair' && (
        <Dialog
          destructive
          title={`Unpair from ${partner.name}?`}
          message="You stop seeing each other's mornings at once, and your partner challenges are deleted."
          confirmLabel="Unpair"
          busy={busy}
          problem={outcome}
          onConfirm={() => run(unpair)}
          onClose={close}
        />
      )}
    </Section>
  );
}
