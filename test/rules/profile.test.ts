import { MAX_LENGTH, MAX_SAVED_CODES } from '@shared/limits';
import { deleteField, doc, updateDoc } from 'firebase/firestore';
import { isAllowed, profileOf, rulesProject } from './fixtures';

const { as, seed } = rulesProject();
const mayUpdate = (change) => isAllowed(updateDoc(doc(as('owner'), 'users/owner'), change));

const code = {
  name: '🪥'.repeat(MAX_LENGTH.codeName),
  value: '\n\u001d😴'.padEnd(MAX_LENGTH.codeValue + 1, 'x'),
};
const endingIn = (last) => ({ savedCodes: [...Array(MAX_SAVED_CODES - 1).fill(code), last] });

beforeEach(() => seed({ 'users/owner': profileOf('owner') }));

test('the owner sets every preference at its limit in one write', async () => {
  const fullest = {
    ...endingIn(code),
    displayName: '😴'.repeat(MAX_LENGTH.displayName),
    timeZone: 'America/Argentina/Buenos_Aires',
    defaultSoundId: 'storm_siren',
    nudgesMuted: true,
    checkIn: { afterMinutes: 55, fromHour: 0, untilHour: 23 },
    monthlyCapCents: 0,
  };
  expect(await mayUpdate(fullest)).toBe(true);
});

test.each([
  ['proStatus', 'lifetime'],
  ['proStatus', deleteField()],
  ['proExpiresAt', 9e12],
  ['accountToken', 'another'],
  ['partnerId', 'stranger'],
  ['pairingId', 'another'],
  ['invite', { code: 'ABC234', expiresAt: 9e12 }],
  ['id', 'stranger'],
  ['createdAt', 2],
  ['isAdmin', true],
])('the owner cannot write %s', async (field, value) => {
  expect(await mayUpdate({ [field]: value })).toBe(false);
});

test.each([
  ['an empty name', { displayName: '' }],
  ['a long name', { displayName: 'x'.repeat(MAX_LENGTH.displayName + 1) }],
  ['a name that is a list', { displayName: ['Ada'] }],
  ['a removed name', { displayName: deleteField() }],
  ['a malformed zone', { timeZone: 'not a zone' }],
  ['a malformed sound', { defaultSoundId: '../bell' }],
  ['a mute that is text', { nudgesMuted: 'yes' }],
  ['a negative cap', { monthlyCapCents: -1 }],
  ['a fractional cap', { monthlyCapCents: 1.5 }],
  ['an hour of 24', { checkIn: { afterMinutes: 10, fromHour: 0, untilHour: 24 } }],
  ['a padded check-in', { checkIn: { afterMinutes: 10, fromHour: 0, untilHour: 9, more: 1 } }],
  ['too many codes', { savedCodes: Array(MAX_SAVED_CODES + 1).fill(code) }],
  ['a long code', endingIn({ ...code, value: `${code.value}x` })],
  ['a long code name', endingIn({ ...code, name: `${code.name}x` })],
  ['a padded code', endingIn({ ...code, more: 1 })],
  ['a code that is text', endingIn('ab')],
])('%s is refused', async (_, change) => {
  expect(await mayUpdate(change)).toBe(false);
});
