import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@shared/time/units';
import { pairingsWith } from '../../server/data/queries';
import { db, matching, newCouple, newPerson, outcome, stored, tally, times } from './backend';
import { EVENING_BEFORE, ringingReport, SEVEN, sharedAlarm } from './samples';

const people = (count) => Promise.all(times(count, () => newPerson()));

test('a code pairs two people, however it was typed', async () => {
  const [ada, ravi] = await people(2);
  const code = await ada.invite();
  expect(code).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
  expect((await ada.profile()).invite).toEqual({ code, expiresAt: EVENING_BEFORE + DAY });

  const { pairingId, partnerId } = await ravi.join(
    ` ${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase(),
  );
  expect(partnerId).toBe(ada.id);
  for (const [one, other] of [
    [ada, ravi],
    [ravi, ada],
  ]) {
    expect(await one.profile()).toMatchObject({ pairingId, partnerId: other.id, invite: null });
    expect(await one.status()).toMatchObject({ pairingId, partnerId: other.id });
  }
  expect(await stored(`pairings/${pairingId}`)).toMatchObject({
    state: 'active',
    userA: ada.id,
    userB: ravi.id,
  });
});

test('a person has one open invite, until it expires after 24 hours', async () => {
  const [ada, ravi] = await people(2);
  const code = await ada.invite();
  const now = EVENING_BEFORE + DAY;
  expect(await ada.invite({ now: now - 1 })).toBe(code);
  expect(await outcome(ravi.join(code, { now }))).toBe('code-expired');
  expect(await ada.invite({ now })).not.toBe(code);
});

test('each bad code has its own refusal', async () => {
  const [ada, ravi, mia] = await people(3);
  const [code, ravisCode, miasCode] = await Promise.all([ada, ravi, mia].map((it) => it.invite()));
  for (const unknown of ['000000', '', '../users'])
    expect(await outcome(ravi.join(unknown))).toBe('code-unknown');
  expect(await outcome(ada.join(code))).toBe('code-own');
  await ravi.join(code);
  expect(await outcome(ravi.join(code))).toBe('code-used');
  expect(await outcome(mia.join(code))).toBe('code-used');
  expect(await outcome(mia.join(ravisCode))).toBe('code-expired');
  expect(await outcome(ravi.join(miasCode))).toBe('already-paired');
  expect(await outcome(ravi.invite())).toBe('already-paired');
});

test('a retried join succeeds again, but not once the pairing has ended', async () => {
  const [ada, ravi] = await people(2);
  const request = { code: await ada.invite(), requestId: randomUUID() };
  const joined = await ravi.call('joinInvite', request);
  expect(await ravi.call('joinInvite', request)).toEqual(joined);
  await ada.call('unpair', joined);
  expect(await outcome(ravi.call('joinInvite', request))).toBe('code-used');
});

test('after ten wrong codes even the right one waits for an hour', async () => {
  const [ada, ravi] = await people(2);
  const code = await ada.invite();
  const retryAt = EVENING_BEFORE + HOUR;
  for (let count = 0; count < 10; count++)
    expect(await outcome(ravi.join('000000'))).toBe('code-unknown');
  await expect(ravi.join(code)).rejects.toMatchObject({ code: 'too-many-tries', retryAt });
  expect(await outcome(ravi.join(code, { now: retryAt }))).toBe('ok');
});

test('twenty simultaneous joins make one pairing', async () => {
  const [ada, ...joiners] = await people(21);
  const code = await ada.invite();
  expect(await tally(joiners.map((it) => it.join(code)))).toEqual({ ok: 1, 'code-used': 19 });
  const profiles = await Promise.all(joiners.map((it) => it.profile()));
  expect(profiles.filter((it) => it.partnerId).map((it) => it.id)).toEqual([
    (await ada.profile()).partnerId,
  ]);
});

test("two people who enter each other's codes at once end with one pairing", async () => {
  const [ada, ravi] = await people(2);
  const [adasCode, ravisCode] = await Promise.all([ada.invite(), ravi.invite()]);
  expect(await tally([ada.join(ravisCode), ravi.join(adasCode)])).toEqual({
    ok: 1,
    'already-paired': 1,
  });
  const { pairingId } = await ada.profile();
  for (const { id } of [ada, ravi]) {
    const open = (await matching(pairingsWith(db, id))).filter((it) => it.state !== 'ended');
    expect(open).toMatchObject([{ id: pairingId, state: 'active' }]);
  }
});

test('unpairing ends it for both, and nothing of it reaches the next pairing', async () => {
  const { ada, ravi, pairingId } = await newCouple();
  const post = () =>
    ada.call(
      'postStatus',
      { pairingId, reports: [ringingReport(sharedAlarm(ada.id))] },
      { now: SEVEN },
    );
  await post();
  await ravi.call('unpair', { pairingId });
  for (const document of [ada.profile(), ada.status(), ravi.profile(), ravi.status()]) {
    expect(await document).toMatchObject({ pairingId: null, partnerId: null });
  }
  expect((await stored(`pairings/${pairingId}`)).state).toBe('ended');

  const mia = await newPerson();
  await mia.join(await ada.invite());
  expect(await outcome(post())).toBe('not-paired');
  await ada.call('unpair', { pairingId });
  expect(await ada.status()).toMatchObject({
    partnerId: mia.id,
    status: 'scheduled',
    mornings: [],
  });
});

test('a stranger cannot end a pairing', async () => {
  const { ada, pairingId } = await newCouple();
  await (await newPerson()).call('unpair', { pairingId });
  expect((await ada.profile()).pairingId).toBe(pairingId);
});
