import { Refusal } from '@shared/api/refusals';
import { sendNudge } from '@/flows/partner/nudges';
import { aNudge, PAIRED, SEVEN } from '../support/records';
import { bedtime, historyOf, ringing, solve, tapSnooze } from '../support/sleeper';
import { DAY, HOUR, MINUTE, SECOND } from '../support/wallClock';

describe('receiving', () => {
  const MESSAGE = { title: 'Ben', body: 'Your coffee is calling.', sentAt: SEVEN };
  const onScreen = (phone) => phone.session.runtime.getState().nudge;

  function deliver({ world, process }) {
    world.account().feeds.nudges.put(aNudge());
    process.emit('push', MESSAGE);
    return world.publish();
  }

  test('a nudge is heard and filed once, is confirmed, and leaves the snooze alone', async () => {
    const { world, phone } = await ringing({ profile: PAIRED });
    await tapSnooze(phone);
    await deliver(phone);
    expect(onScreen(phone)).toEqual(MESSAGE);
    await phone.restartApp();
    await deliver(phone);
    expect(phone.heard.filter(({ soundId }) => soundId === 'nudge')).toHaveLength(1);
    expect((await historyOf(phone)).nudges).toEqual([aNudge()]);
    expect(world.calls.at(-1).request).toEqual({ ids: [aNudge().id] });
    expect(phone.state.live).toMatchObject([
      { status: 'snoozing', snoozeUntil: SEVEN + 5 * MINUTE },
    ]);
  });

  test('after its event has ended, it goes to Activity in silence', async () => {
    const { phone } = await ringing({ profile: PAIRED });
    await solve(phone);
    await deliver(phone);
    expect([onScreen(phone), phone.notifications.nudges]).toEqual([null, []]);
    expect((await historyOf(phone)).nudges).toHaveLength(1);
  });

  test("the nudge of a missed morning is not shown over the next morning's ring", async () => {
    const { world, phone } = await ringing({ profile: PAIRED });
    await tapSnooze(phone);
    await deliver(phone);
    await phone.putAway();
    await world.pass(DAY);
    await phone.open();
    expect([phone.isSounding, onScreen(phone)]).toEqual([true, null]);
  });
});

describe('sending', () => {
  const send = (phone) => sendNudge(phone.session, aNudge().wakeEventId, 'coffee');
  const refuse = (code) => () => Promise.reject(new Refusal(code));
  const accept =
    (world) =>
    ({ id }) =>
      aNudge({ id, toUserId: 'ben', sentAt: world.now });

  test("the cooldown is told in the server's time, whatever the phone's clock says", async () => {
    const { world, phone } = await bedtime({ profile: PAIRED });
    await phone.adjust({ clockError: -HOUR });
    world.overrides.sendNudge = accept(world);
    await send(phone);
    await world.pass(30 * SECOND);
    world.overrides.sendNudge = refuse('nudge-cooldown');
    await send(phone);
    expect(phone.toasts).toEqual([expect.stringContaining('Next in 1:30')]);
  });

  test.each([
    ['unreachable', 1],
    ['push-failed', 2],
  ])('a retry after %s makes %i different requests', async (code, count) => {
    const { world, phone } = await bedtime({ profile: PAIRED });
    for (const answer of [refuse(code), accept(world)]) {
      world.overrides.sendNudge = answer;
      await send(phone);
    }
    expect(new Set(world.calls.slice(-2).map(({ request }) => request.id)).size).toBe(count);
    expect([phone.toasts.length, phone.state.sentNudges.length]).toEqual([1, 1]);
  });

  test('offline it fails with a toast, and is not queued', async () => {
    const { phone } = await bedtime({ profile: PAIRED });
    await phone.setOnline(false);
    await send(phone);
    expect([phone.toasts, phone.state.outbox]).toEqual([[expect.stringContaining('offline')], []]);
  });
});
