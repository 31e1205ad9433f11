import { SECOND } from '@shared/time/units';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import { Type } from '@/components/Type';
import type { CheckId } from '@/flows/alarms/readiness';
import { useAlarmActions, useNextAlarm, useReadinessChecks } from '@/hooks/alarms';
import { useRuntime } from '@/hooks/session';
import { useNow } from '@/hooks/time';
import { LOCK_TEST_DELAY, useSnoozingEvent, useWakeActions } from '@/hooks/wake';
import { BackHeader } from '../common/BackHeader';
import { SnoozeCountdown } from '../common/SnoozeCountdown';

const CHECKS: Record<CheckId, { name: string; risk: string }> = {
  notifications: {
    name: 'Notifications',
    risk: 'Without them, nothing rings while Twinbell is closed.',
  },
  sound: { name: 'Notification sound', risk: "An alarm's notifications have been muted." },
  exactAlarms: { name: 'Exact alarms', risk: 'Android may ring up to an hour late.' },
  fullScreen: { name: 'Full-screen alarms', risk: 'The alarm cannot show over the lock screen.' },
  alarmKit: { name: 'System alarms', risk: 'Silent mode or a Focus can mute the alarm.' },
  battery: {
    name: 'Battery use',
    risk: 'Twinbell is restricted, so Android may hold its alarms back.',
  },
};

export function ReadinessScreen() {
  const { resolveCheck, draftAlarm } = useAlarmActions();
  const { startTestRing } = useWakeActions();
  const checks = useReadinessChecks();
  const hasSystemAlarm = useRuntime((state) => state.system.engine !== 'none');
  const next = useNextAlarm(useNow());
  const counting = useSnoozingEvent();
  const passing = checks.filter((check) => check.passes);

  const footer = counting ? (
    <SnoozeCountdown event={counting} />
  ) : (
    <Button
      label={`Test in ${LOCK_TEST_DELAY / SECOND} seconds`}
      detail="Then lock your phone and listen"
      onPress={() => startTestRing(next?.alarm ?? draftAlarm(), LOCK_TEST_DELAY)}
    />
  );
  return (
    <Page header={<BackHeader title="Will it ring?" />} footer={footer}>
      {checks
        .filter((check) => !check.passes)
        .map(({ id }) => (
          <Notice
            key={id}
            icon="alert-triangle"
            tone="cost"
            title={CHECKS[id].name}
            detail={CHECKS[id].risk}
          >
            <Button
              compact
              tone="danger"
              label={`Fix ${CHECKS[id].name.toLowerCase()}`}
              onPress={() => resolveCheck(id)}
            />
          </Notice>
        ))}
      {passing.length > 0 && (
        <RowGroup>
          {passing.map(({ id }) => (
            <Row key={id} icon="check" tone="awake" label={CHECKS[id].name} value="Ready" />
          ))}
        </RowGroup>
      )}
      {!hasSystemAlarm && (
        <Notice
          icon="volume-x"
          tone="partner"
          title="Keep silent mode off"
          detail="This device wakes you by notifications alone, and silent mode mutes those."
        />
      )}
      <Type variant="small">
        No app can ring while the phone is off, or after it has been force-stopped. Keep your phone
        charging overnight.
      </Type>
    </Page>
  );
}
