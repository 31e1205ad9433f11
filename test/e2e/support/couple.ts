import { at } from '../../../dev/driver/phone';
import { setAlarm, pair } from '../../../dev/driver/steps';

const KOLKATA = 'Asia/Kolkata';
export const inKolkata = (time: string, daysOn = 0) => at(time, daysOn, KOLKATA);

export async function twoPhones(newPhone, standIns?) {
  const time = inKolkata('06:50');
  const [sleeper, watcher] = await Promise.all([
    newPhone({ name: 'Ravi', zone: KOLKATA, time, standIns }),
    newPhone({ name: 'Ada', zone: 'America/Los_Angeles', time, standIns }),
  ]);
  const bothReach = (clock: string) =>
    Promise.all([sleeper, watcher].map((phone) => phone.waitUntil(inKolkata(clock))));
  return { sleeper, watcher, bothReach };
}

/** Ravi in Kolkata has a shared alarm at 07:00. Ada in Los Angeles has the Partner tab open. */
export async function couple(newPhone, standIns?) {
  const phones = await twoPhones(newPhone, standIns);
  await setAlarm(phones.sleeper);
  await pair(phones.sleeper, phones.watcher);
  await phones.watcher.sees('Scheduled');
  return phones;
}
