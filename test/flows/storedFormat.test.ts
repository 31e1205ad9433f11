import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Phone } from '../support/phone';
import { historyOf, resultsOf, solve } from '../support/sleeper';
import { local, MINUTE } from '../support/wallClock';
import { World } from '../support/world';

// Phones hold data in this format. Never edit the fixture: a later format must still open it.

const ACCOUNT = 'twinbell/accounts/ada';
const KEYS = [
  'twinbell/login',
  `${ACCOUNT}/state`,
  `${ACCOUNT}/history/index`,
  `${ACCOUNT}/history/2027-06`,
];

const fixture = (key) =>
  readFileSync(path.join(__dirname, '../fixtures/format1', `${path.basename(key)}.jsonl`), 'utf8');

async function startFromFixture() {
  const phone = new Phone(new World(local('2027-06-09 07:06')));
  phone.online = false;
  phone.disk.files = new Map(KEYS.map((key) => [key, fixture(key)]));
  phone.disk.writesLeft = 0;
  await phone.open();
  return phone;
}

test('every record of the first stored format is read as it was written', async () => {
  const phone = await startFromFixture();
  const { login, history } = phone.session;
  const opened = [{ login }, phone.state, history.index.getState(), await historyOf(phone)];
  KEYS.forEach((key, index) => {
    const [, ...records] = fixture(key)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    for (const [name] of records) {
      const written = records.filter((it) => it[0] === name).map((it) => it[1]);
      expect([opened[index][name]].flat()).toMatchObject(written);
    }
  });
  expect(phone.state.damageNotice).toBe(false);
});

test('a morning stored in the first format carries on', async () => {
  const phone = await startFromFixture();
  phone.disk.writesLeft = Infinity;
  await phone.world.pass(4 * MINUTE);
  expect(phone.isSounding).toBe(true);
  await solve(phone);
  expect(await resultsOf(phone)).toEqual(['06-07 awake', '06-08 missed', '06-09 awake']);
});
