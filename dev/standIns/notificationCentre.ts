import type { NotificationPermissionsStatus, NotificationRequestInput } from 'expo-notifications';
import { createStore } from 'zustand/vanilla';
import type { NotificationCentre } from '@/services/adapters/notificationCentre';
import { controls } from './controls';

/** What the app has handed to the notification centre. */
export const tray = createStore(() => ({
  pending: {} as Record<string, NotificationRequestInput>,
  shown: [] as NotificationRequestInput[],
  settingsVisits: 0,
}));

async function getPermissionsAsync() {
  const { notifications } = controls.getState();
  return {
    granted: notifications === 'granted' || notifications === 'muted',
    canAskAgain: notifications !== 'denied',
    ios: { allowsSound: notifications !== 'muted' },
  } as NotificationPermissionsStatus;
}

/** A browser cannot schedule notifications, so this holds them for the panel to show. */
export const browserCentre: NotificationCentre = {
  getPermissionsAsync,
  requestPermissionsAsync() {
    controls.setState({ notifications: 'granted' });
    return getPermissionsAsync();
  },
  openSettings: async () =>
    tray.setState((state) => ({ settingsVisits: state.settingsVisits + 1 })),
  setNotificationHandler() {},
  getNotificationChannelsAsync: async () => [],
  setNotificationChannelAsync: async () => null,
  getAllScheduledNotificationsAsync: async () =>
    Object.keys(tray.getState().pending).map((identifier) => ({ identifier })),
  async scheduleNotificationAsync(request) {
    const id = request.identifier ?? '';
    tray.setState(({ pending, shown }) =>
      request.trigger ? { pending: { ...pending, [id]: request } } : { shown: [...shown, request] },
    );
    return id;
  },
  cancelScheduledNotificationAsync: async (id) =>
    tray.setState(({ pending: { [id]: _cancelled, ...pending } }) => ({ pending })),
  dismissAllNotificationsAsync: async () => tray.setState({ shown: [] }),
};
