import { showToCamera } from './support/camera';
import { chooseChallenge, questionCouple, WITH_CAMERA, writeQuestion } from './support/challenges';
import { inspect } from './support/inspect';
import { at } from '../../dev/driver/phone';
import {
  setAlarm,
  answer,
  buyPro,
  createInvite,
  enterCode,
  NUDGE,
  signUp,
  SNOOZE,
  solve,
  typeAnswer,
  wakeUp,
} from '../../dev/driver/steps';
import { test } from './support/test';

const LONGEST_LABEL = 'Flight to Auckland, do not miss this one';
const LOS_ANGELES = 'America/Los_Angeles';

test.describe.configure({ timeout: 240_000 });

test('screens: signing in and setting an alarm', async ({ newPhone }) => {
  const phone = await newPhone({ locale: 'en-US' });
  await inspect(phone, 'sign-in');
  await phone.tap('Create an account');
  await phone.tap('Create account');
  await inspect(phone, 'sign-up-errors');
  await phone.tap('Back to sign-in');
  await signUp(phone, 'Ada');
  await inspect(phone, 'alarms-empty');
  await phone.tap('Activity', 'tab');
  await inspect(phone, 'activity-empty');
  await phone.tap('Alarms', 'tab');

  await setAlarm(phone, '10:45', async () => {
    await phone.fill('Label', LONGEST_LABEL);
    await inspect(phone, 'editor');
    await phone.tap(/^Challenge/);
    await inspect(phone, 'challenge-picker');
    await phone.tap('Back');
    await phone.tap(/^Sound/);
    await inspect(phone, 'sounds');
    await phone.tap('Back');
    await phone.tap('Paid', 'radio');
    await inspect(phone, 'editor-snooze', 'Length');
  });
  await setAlarm(phone, '11:00');
  await phone.tap('Add alarm');
  await inspect(phone, 'pro');
  await phone.tap('Close');
  await phone.tap(/^More for 10:45/);
  await inspect(phone, 'alarm-menu');

  await phone.standIns({ notifications: 'denied' });
  await phone.restart();
  await phone.sees("Your alarms can't ring");
  await inspect(phone, 'alarms-denied');
  await phone.tap(/^Will it ring/);
  await inspect(phone, 'will-it-ring');
  await phone.waitUntil(at('10:45'));
  await phone.hears('twin_bell');
  await inspect(phone, 'ringing-long-label');
});

test('screens: mornings and their history', async ({ newPhone }) => {
  const phone = await newPhone({ name: 'Ada', locale: 'en-US', standIns: { store: 'succeed' } });
  await setAlarm(phone, '07:00', async () => {
    await phone.fill('Label', 'Morning run');
    await phone.tap('Paid', 'radio');
  });
  await phone.waitUntil(at('07:02', 1));
  await wakeUp(phone);
  await phone.waitUntil(at('07:00', 2));
  await phone.hears('twin_bell');
  await inspect(phone, 'ringing');
  await phone.tap(SNOOZE);
  await phone.sees(/Rings in/);
  await inspect(phone, 'snoozing');
  await phone.waitUntil(at('07:06', 2));
  await phone.tap('Dismiss');
  await answer(phone, 1);
  await inspect(phone, 'math-wrong');
  await answer(phone);
  await typeAnswer(phone);
  await inspect(phone, 'math');
  await phone.tap('Check answer');
  await phone.sees('Your streak is 2 days');
  await inspect(phone, 'awake');
  await phone.tap('Activity', 'tab');
  await inspect(phone, 'activity');
  await phone.tap(/^Stats/);
  await inspect(phone, 'stats');
  await phone.tap('Back');
  await phone.tap('Settings');
  await inspect(phone, 'settings');
  await phone.tap(/^Monthly snooze cap/);
  await inspect(phone, 'cap');
  await phone.tap('Close');
  await phone.tap('Delete account');
  await inspect(phone, 'delete-account');
});

test('screens: a partner far away', async ({ newPhone }) => {
  const [ada, ravi] = await Promise.all([
    newPhone({ name: 'Ada', locale: 'en-US', zone: LOS_ANGELES }),
    newPhone({ name: 'Ravi', locale: 'en-US' }),
  ]);
  await setAlarm(ravi);
  await setAlarm(ada, '06:30', () =>
    ada.fill('Label', 'Morning run').then(() => ada.tap('Paid', 'radio')),
  );
  await setAlarm(ada, '08:15');
  await ada.tap('Partner', 'tab');
  await inspect(ada, 'unpaired');
  const code = await createInvite(ada);
  await inspect(ada, 'invite');
  await enterCode(ravi, 'AAAAAA');
  await ravi.sees("We don't know that code");
  await inspect(ravi, 'enter-code');
  await ravi.fill('Invite code', code);
  await ravi.tap('Pair');
  await ada.sees('Scheduled');
  await ada.tap('Alarms', 'tab');
  await inspect(ada, 'alarms');

  await Promise.all([ada, ravi].map((phone) => phone.waitUntil(at('07:03'))));
  await ada.tap('Choose a message');
  await inspect(ada, 'nudge-messages');
  await ada.tap('Your coffee is calling.');
  await ravi.sees('Ada nudged you');
  await inspect(ravi, 'ringing-nudged');
  await ravi.tap(SNOOZE);
  await ada.tap('Partner', 'tab');
  await ada.sees('Snoozing ×1');
  await inspect(ada, 'partner');
  await ada.tap(NUDGE);
  await ada.sees('One nudge every 2 minutes');
  await inspect(ada, 'toast');
  await ravi.tap("I'm up");
  await solve(ravi);
  await ada.sees(/Awake at/);
  await ada.goOffline();
  await ada.sees(/offline — last updated/);
  await inspect(ada, 'partner-offline');
  await inspect(ada, 'partner-options', 'Check-in reminder');
  await ada.tap(/^Check-in reminder/);
  await ada.tap(/^Tell me if/, 'switch');
  await inspect(ada, 'check-in');
  await ada.tap('Close');
  await ada.tap('What my partner sees');
  await inspect(ada, 'what-partner-sees');
  await ada.tap('Close');

  await ada.goOnline();
  await ada.waitUntil(at('06:30', 0, LOS_ANGELES));
  await wakeUp(ada);
  await ada.waitUntil(at('12:00', 1, LOS_ANGELES));
  await ada.tap('Partner', 'tab');
  await inspect(ada, 'seven-mornings', /theirs$/);
});

test('screens: the get-up challenge', async ({ newPhone }) => {
  const phone = await newPhone(WITH_CAMERA);
  await buyPro(phone);
  await showToCamera('EAN-13', '4006381333931');
  await setAlarm(phone, '07:00', async () => {
    await chooseChallenge(phone, /^Get-up/);
    await phone.tap('Choose a wake code');
    await phone.tap('Scan a new code');
    await phone.fill('Code name', 'Bathroom toothpaste');
    await inspect(phone, 'name-code');
    await phone.tap('Save name');
    await phone.tap(/^Wake code/);
    await inspect(phone, 'wake-codes');
    await phone.tap('Back');
  });
  await showToCamera('QRCode', 'something else');
  await phone.waitUntil(at('07:01'));
  await phone.tap('Dismiss');
  await phone.sees('That is a different code');
  await inspect(phone, 'get-up');
  await phone.waitUntil(at('07:05'));
  await phone.tap(/^I can't do this one/);
  await inspect(phone, 'math-hard');
});

test('screens: the partner challenge', async ({ newPhone }) => {
  const { sleeper, author } = await questionCouple(newPhone);
  await writeQuestion(author, 'Which city did we first meet in?', 'Lisbon');
  await author.waitUntil(at('07:01'));
  await author.fill('Question', 'What do I take in my tea?');
  await inspect(author, 'write-question');
  await sleeper.waitUntil(at('07:01'));
  await sleeper.tap('Dismiss');
  await sleeper.sees('Which city');
  await inspect(sleeper, 'question');
});
