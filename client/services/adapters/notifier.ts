import {
  AndroidNotificationPriority,
  SchedulableTriggerInputTypes,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { PlannedNotification } from '@shared/plan/notifications';
import { dateOfDay, hourAndMinute } from '@shared/time/zone';
import type { Notifier } from '../ringing';
import type { NotificationCentre } from './notificationCentre';
import {
  channelFor,
  isMutedAlarmChannel,
  nudgeChannel,
  type Channel,
} from './notificationChannels';

const IOS_SLOTS = 64;
const ANDROID_SLOTS = 128;

function triggerOf(
  { trigger, at }: PlannedNotification,
  channelId: string,
): NotificationTriggerInput {
  const { DAILY, WEEKLY, CALENDAR, DATE } = SchedulableTriggerInputTypes;
  if (trigger.kind === 'daily') return { type: DAILY, channelId, ...hourAndMinute(trigger.time) };
  if (trigger.kind === 'weekly') {
    const weekday = trigger.weekday + 1;
    return { type: WEEKLY, channelId, weekday, ...hourAndMinute(trigger.time) };
  }
  // Only iOS has a dated trigger that follows the phone into another zone.
  if (trigger.kind === 'local' && Platform.OS === 'ios') {
    const [year, month, day] = dateOfDay(trigger.day).split('-').map(Number);
    return { type: CALENDAR, repeats: false, year, month, day, ...hourAndMinute(trigger.time) };
  }
  return { type: DATE, channelId, date: at };
}

/** `openCentre` runs at first use, which keeps the library off the way to the first screen. */
export function createNotifier(openCentre: () => NotificationCentre): Notifier {
  const isAndroid = Platform.OS === 'android';
  const channels = new Map<string, Promise<unknown>>();
  let opened: NotificationCentre | undefined;

  function centre(): NotificationCentre {
    if (opened) return opened;
    opened = openCentre();
    opened.setNotificationHandler({
      // In the foreground the app itself shows and plays alarms and nudges.
      async handleNotification({ request }) {
        const show = request.content.data?.inApp !== true;
        return {
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: show,
          shouldSetBadge: false,
        };
      },
    });
    return opened;
  }

  async function contentOn({ id, ...channel }: Channel, title: string, body: string) {
    if (isAndroid && !channels.has(id))
      channels.set(id, centre().setNotificationChannelAsync(id, channel));
    await channels.get(id)?.catch(() => channels.delete(id));
    if (!channel.sound) return { title, body, sound: true };
    return {
      title,
      body,
      sound: channel.sound,
      data: { inApp: true },
      priority: AndroidNotificationPriority.MAX,
      interruptionLevel: 'timeSensitive' as const,
    };
  }

  return {
    slots: isAndroid ? ANDROID_SLOTS : IOS_SLOTS,
    async access() {
      const { granted, canAskAgain, ios } = await centre().getPermissionsAsync();
      const existing = isAndroid ? await centre().getNotificationChannelsAsync() : [];
      const refused = canAskAgain ? 'undetermined' : 'denied';
      const muted = granted && (ios?.allowsSound === false || existing.some(isMutedAlarmChannel));
      return { permission: granted ? 'granted' : refused, muted };
    },
    async requestPermission() {
      await centre().requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openSettings: () => centre().openSettings(),
    async pendingIds() {
      return (await centre().getAllScheduledNotificationsAsync()).map((it) => it.identifier);
    },
    async schedule(notification) {
      const channel = channelFor(notification);
      await centre().scheduleNotificationAsync({
        identifier: notification.id,
        content: await contentOn(channel, notification.title, notification.body),
        trigger: triggerOf(notification, channel.id),
      });
    },
    cancel: (id) => centre().cancelScheduledNotificationAsync(id),
    clearDelivered: () => centre().dismissAllNotificationsAsync(),
    async presentNudge({ title, body }) {
      const channel = nudgeChannel();
      await centre().scheduleNotificationAsync({
        content: await contentOn(channel, title, body),
        trigger: isAndroid ? { channelId: channel.id } : null,
      });
    },
  };
}
