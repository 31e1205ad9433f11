import { openSettings } from 'expo-linking';
import {
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getNotificationChannelsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

/** The part of expo-notifications that the app uses, and the way to the phone's settings. */
export const openPhoneCentre = () => ({
  setNotificationHandler,
  getPermissionsAsync,
  requestPermissionsAsync,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
  getAllScheduledNotificationsAsync: (): Promise<{ identifier: string }[]> =>
    getAllScheduledNotificationsAsync(),
  scheduleNotificationAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  openSettings,
});

export type NotificationCentre = ReturnType<typeof openPhoneCentre>;
