import type { SystemAlarmModule } from '@modules/system-alarm';
import { derivedId } from '@shared/ids';
import { hourAndMinute } from '@shared/time/zone';
import { NO_SYSTEM_ALARM, type SystemAlarm } from '../ringing';

/** Without the native module there is no system alarm, and the notifications ring alone. */
export const createSystemAlarm = (native: SystemAlarmModule | null): SystemAlarm => ({
  status: async () => native?.getStatus() ?? NO_SYSTEM_ALARM,
  resolveCheck: async (check) => native?.resolveCheck(check),
  async setSchedule(rings) {
    const failedIds = await native?.setSchedule(
      rings.map(({ key, soundId, time, ...ring }) => ({
        ...ring,
        ...hourAndMinute(time),
        id: derivedId(key),
        sound: soundId,
      })),
    );
    return failedIds?.length === 0;
  },
  setActivity: async (activity) => native?.setActivity(activity),
  requestUnlock: async () => native?.requestUnlock() ?? true,
  onChange(handler) {
    const listener = native?.addListener('onChange', handler);
    return () => listener?.remove();
  },
});
