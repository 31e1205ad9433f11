import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { BackHandler, Platform, Vibration } from 'react-native';
import { openLoginStore } from '@/stores/loginStore';

const isAndroid = Platform.OS === 'android';
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function tap(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(50);
}

async function boot() {
  jest.useFakeTimers({ now: Date.parse('2027-06-07T06:59:00+02:00') });
  globalThis.requestIdleCallback = (run) => setTimeout(run);
  globalThis.cancelIdleCallback = clearTimeout;
  const stored = await openLoginStore(AsyncStorage);
  stored.setState({ login: { userId: 'ada', email: 'ada@example.com', method: 'password' } });
  await stored.save();
  jest.requireActual('../../client/index');
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await pass(1000);
}

function expectArmed() {
  const requests = Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
  const triggers = requests.map(({ trigger }) => trigger);
  expect(triggers.filter(({ type }) => type === 'weekly')).toMatchObject(
    [2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      hour: 7,
      minute: 0,
      channelId: 'alarm_twin_bell',
    })),
  );
  for (let minute = 5; minute < 60; minute += 5) {
    expect(triggers).toContainEqual(
      isAndroid
        ? { type: 'date', channelId: 'alarm_twin_bell', date: Date.UTC(2027, 5, 7, 5, minute) }
        : { type: 'calendar', repeats: false, year: 2027, month: 6, day: 7, hour: 7, minute },
    );
  }
  expect(requests.length).toBeLessThanOrEqual(isAndroid ? 128 : 64);
  for (const { content } of requests) {
    expect(content).toMatchObject({ sound: 'twin_bell.wav', interruptionLevel: 'timeSensitive' });
  }
  const channel = {
    sound: 'twin_bell.wav',
    bypassDnd: true,
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    isAndroid ? [['alarm_twin_bell', channel]] : [],
  );
}

test('the production entry arms the phone, rings, and stops for the challenge', async () => {
  const backHandlers = jest.spyOn(BackHandler, 'addEventListener');
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  await boot();
  await tap('Add alarm');
  await tap('Save');
  expectArmed();

  await pass(60_000);
  const [{ value: player }] = createAudioPlayer.mock.results;
  expect(player).toMatchObject({ loop: true, volume: 1 });
  expect(player.play).toHaveBeenCalled();
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true }]);
  expect(vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  if (isAndroid) expect(backHandlers.mock.lastCall[1]()).toBe(true);

  // This player never advances, as after a reset of the phone's media services.
  await pass(5000);
  expect(player.remove).toHaveBeenCalled();
  expect(createAudioPlayer.mock.results[1].value.play).toHaveBeenCalled();

  await tap('Dismiss');
  for (let solved = 0; solved < 2; solved++) {
    const [a, b, c] = screen.getByLabelText(/times/).props['aria-label'].match(/\d+/g).map(Number);
    for (const digit of String(a * b + c)) await tap(digit);
    await tap('Check answer');
  }
  expect(screen.getByText("You're up at 07:00")).toBeTruthy();
  expect(createAudioPlayer.mock.results.at(-1).value.remove).toHaveBeenCalled();
}, 240_000);
