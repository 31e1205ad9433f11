import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import type { NotificationCentre } from './notifier';

export const openPhoneCentre = (): NotificationCentre => ({ ...Notifications, openSettings });
