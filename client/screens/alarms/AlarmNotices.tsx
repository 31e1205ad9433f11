import { useState } from 'react';
import { plural } from '@shared/format/amounts';
import { FREE_ALARMS } from '@shared/limits';
import { HOUR } from '@shared/time/units';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAccountActions } from '@/hooks/account';
import { useAlarmActions, useAlarmList, useNotificationPermission } from '@/hooks/alarms';
import { useStreaks } from '@/hooks/history';
import { usePreferenceActions } from '@/hooks/preferences';
import { useAccount, useRuntime, useSession } from '@/hooks/session';
import { useClockFormat, useNow } from '@/hooks/time';
import { useWakeActions } from '@/hooks/wake';
import { LoginDialog } from '../common/LoginDialog';

function PermissionBanner({ isDenied }: { isDenied: boolean }) {
  const { resolveCheck } = useAlarmActions();
  return (
    <Notice
      icon="bell-off"
      tone="cost"
      title="Your alarms can't ring"
      detail="Twinbell needs notifications to wake you when it is closed."
    >
      <Button
        compact
        role={isDenied ? 'link' : 'button'}
        tone="danger"
        label={isDenied ? 'Open settings' : 'Allow notifications'}
        onPress={() => resolveCheck('notifications')}
      />
    </Notice>
  );
}

function WakeCard({ wokeAt }: { wokeAt: number }) {
  const { closeWakeCard } = useWakeActions();
  const { current } = useStreaks();
  const title = `You're up at ${useClockFormat().instant(wokeAt)}`;
  const detail =
    current > 0
      ? `Your streak is ${plural(current, 'day')}.`
      : 'A new streak starts with your next morning.';
  if (useNow() - wokeAt > HOUR) return null;
  return (
    <Notice icon="sunrise" tone="awake" title={title} detail={detail} onClose={closeWakeCard} />
  );
}

function LostLogin() {
  const { signInAgain } = useAccountActions();
  const { email } = useSession().login;
  const [isAsking, setAsking] = useState(false);
  return (
    <Notice
      icon="user-x"
      tone="partner"
      title="Please sign in again"
      detail="Your alarms still ring. Sharing and backup are paused until you do."
    >
      <Button compact tone="partner" label="Sign in again" onPress={() => setAsking(true)} />
      {isAsking && (
        <LoginDialog
          title="Sign in again"
          message={email}
          confirmLabel="Sign in"
          action={signInAgain}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}

function Lapse({ ids }: { ids: string[] }) {
  const { noteSeen } = usePreferenceActions();
  const format = useClockFormat();
  const times = useAlarmList()
    .filter(({ id, enabled }) => !enabled && ids.includes(id))
    .map(({ time }) => format.time(time));
  if (times.length === 0) return null;
  return (
    <Notice
      icon="bell-off"
      tone="action"
      title={`Without Pro, ${FREE_ALARMS} alarms ring`}
      detail={`Switched off: ${times.join(', ')}. Switch one on to swap it in. Pro challenges ring as math.`}
      onClose={() => noteSeen({ lapsedAlarmIds: [] })}
    />
  );
}

function Damage() {
  const { noteSeen } = usePreferenceActions();
  return (
    <Notice
      icon="alert-triangle"
      tone="cost"
      title="Some saved data couldn't be read"
      detail="It has been set aside, and your backup fills the gaps when you are online. Please check your alarms."
      onClose={() => noteSeen({ damageNotice: false })}
    />
  );
}

/** Everything that a sleeper should know before trusting the list below. */
export function AlarmNotices() {
  const format = useClockFormat();
  const permission = useNotificationPermission();
  const hasAlarms = useAccount((state) => state.alarms.length > 0);
  const lapsedIds = useAccount((state) => state.lapsedAlarmIds);
  const isDamaged = useAccount((state) => state.damageNotice);
  const { wokeAt, login, savingFailed, armingFailed, coveredUntil } = useRuntime((state) => state);
  return (
    <>
      {(permission === 'denied' || (permission === 'undetermined' && hasAlarms)) && (
        <PermissionBanner isDenied={permission === 'denied'} />
      )}
      {wokeAt !== null && <WakeCard wokeAt={wokeAt} />}
      {isDamaged && <Damage />}
      {savingFailed && (
        <Notice
          icon="hard-drive"
          tone="cost"
          title="Your changes are not saved yet"
          detail="The phone's storage may be full. Free some space, and keep Twinbell open while it tries again."
        />
      )}
      {armingFailed && (
        <Notice
          icon="alert-triangle"
          tone="cost"
          title="The phone would not schedule a ring"
          detail="Twinbell is trying again. Keep it open until this message goes."
        />
      )}
      {login === 'lost' && <LostLogin />}
      {lapsedIds.length > 0 && <Lapse ids={lapsedIds} />}
      {coveredUntil !== null && (
        <Notice
          icon="calendar"
          tone="action"
          title={`Covered until ${format.dayAndTime(coveredUntil)}`}
          detail="This phone cannot hold all your alarms at once. Open Twinbell before then."
        />
      )}
    </>
  );
}
