import { sortedBy } from '../lists';
import type { Alarm } from '../model/alarm';
import { SOUNDS, soundById, type SoundId } from '../sounds';

/** The one answer for the notification, the system alarm and the app, so they never differ. */
export const soundOnWeekday = (alarm: Alarm, weekday: number): SoundId =>
  soundById(alarm.surpriseSoundIds?.[weekday] ?? alarm.soundId).id;

export function drawSurpriseSounds(random: () => number): SoundId[] {
  const drawn = SOUNDS.map(({ id }) => ({ id, place: random() }));
  return sortedBy(drawn, ({ place }) => place)
    .slice(0, 7)
    .map(({ id }) => id);
}
