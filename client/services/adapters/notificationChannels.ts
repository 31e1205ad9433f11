import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  type NotificationChannel,
  type NotificationChannelInput,
} from 'expo-notifications';
import type { PlannedNotification } from '@shared/plan/notifications';
import { NUDGE_SOUND_ID, soundById } from '@shared/sounds';
import { ALARM_VIBRATION, NUDGE_VIBRATION } from './speaker';

export type Channel = NotificationChannelInput & { id: string };

const ALARM_PREFIX = 'alarm_';

const loud = (soundId: string, vibrationPattern: number[] | null) => ({
  importance: AndroidImportance.MAX,
  sound: `${soundId}.wav`,
  audioAttributes: {
    usage: AndroidAudioUsage.ALARM,
    contentType: AndroidAudioContentType.SONIFICATION,
  },
  bypassDnd: true,
  enableVibrate: vibrationPattern !== null,
  vibrationPattern,
  lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
});

export const nudgeChannel = (): Channel => ({
  id: 'nudges',
  name: 'Nudges from your partner',
  ...loud(NUDGE_SOUND_ID, NUDGE_VIBRATION),
});

/** Android fixes a channel's sound and vibration for good, so each pairing of them has its own. */
export function channelFor({ sound }: PlannedNotification): Channel {
  if (!sound)
    return { id: 'check_ins', name: 'Check-in reminders', importance: AndroidImportance.HIGH };
  return {
    id: `${ALARM_PREFIX}${sound.id}${sound.vibrate ? '' : '_still'}`,
    name: `Alarm: ${soundById(sound.id).name}${sound.vibrate ? '' : ', no vibration'}`,
    ...loud(sound.id, sound.vibrate ? ALARM_VIBRATION : null),
  };
}

export const isMutedAlarmChannel = ({ id, importance, sound }: NotificationChannel): boolean =>
  id.startsWith(ALARM_PREFIX) && (importance < AndroidImportance.DEFAULT || sound === null);
