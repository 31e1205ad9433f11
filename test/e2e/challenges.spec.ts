import { showToCamera } from './support/camera';
import {
  chooseChallenge,
  chooseGetUp,
  questionCouple,
  WITH_CAMERA,
  writeQuestion,
} from './support/challenges';
import { at } from '../../dev/driver/phone';
import { setAlarm, buyPro, solve } from '../../dev/driver/steps';
import { expect, test } from './support/test';

const WAY_OUT = /^I can't do this one/;

async function getUpAlarm(newPhone, [format, text], customise?) {
  const phone = await newPhone(WITH_CAMERA);
  await buyPro(phone);
  await showToCamera(format, text);
  await setAlarm(phone, '07:00', () => chooseGetUp(phone).then(() => customise?.(phone)));
  await showToCamera('QRCode', 'the wrong code');
  return phone;
}

async function startChallenge(phone, daysOn = 0) {
  await phone.waitUntil(at('07:00', daysOn));
  await phone.tap('Dismiss');
}

async function endsAs(phone, challengeType) {
  await phone.sees(/You're up at/);
  await phone.isSilent();
  expect((await phone.stored()).ended.at(-1)).toMatchObject({ status: 'awake', challengeType });
}

async function solvesHardMath(phone) {
  await phone.sees('Solve 3 hard problems in a row');
  await solve(phone, 2);
  await phone.hears('twin_bell');
  await solve(phone, 1);
  await endsAs(phone, 'math');
}

for (const code of [
  ['QRCode', 'https://twinbell.example/kitchen'],
  ['EAN-13', '0036000291452'],
]) {
  test(`acceptance 4: only the registered ${code[0]} stops a get-up alarm`, async ({
    newPhone,
  }) => {
    const phone = await getUpAlarm(newPhone, code);
    await startChallenge(phone);
    await phone.sees('That is a different code. Find Bathroom toothpaste.');
    await phone.hears('twin_bell');
    await phone.tap('Back');
    await showToCamera(...code);
    await phone.tap('Dismiss');
    await endsAs(phone, 'getup');
    expect(phone.context.pages()).toHaveLength(1);
  });
}

test('a lost code, a denied camera and a broken one each lead to hard math', async ({
  newPhone,
}) => {
  const phone = await getUpAlarm(newPhone, ['QRCode', 'bathroom']);
  await startChallenge(phone);
  await phone.sees('Hard math opens in');
  await phone.waitUntil(at('07:03'));
  await phone.tap(WAY_OUT);
  await solvesHardMath(phone);

  await phone.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotReadableError'));
  });
  await startChallenge(phone, 1);
  await phone.tap('Solve 3 hard problems instead');
  await solvesHardMath(phone);

  await phone.context.clearPermissions();
  await phone.restart();
  await startChallenge(phone, 2);
  await phone.sees('Twinbell may not use the camera');
  await phone.tap('Solve 3 hard problems instead');
  await solvesHardMath(phone);
});

test('escape: waiting, restarting or removing the code of a strict get-up alarm', async ({
  newPhone,
}) => {
  const phone = await getUpAlarm(newPhone, ['QRCode', 'bathroom'], async (editor) => {
    await editor.tap('Strict', 'switch');
    await editor.tap(/^Wake code/);
    await editor.tap(/^Rename/);
    await editor.fill('Code name', 'Hall mirror');
    await editor.tap('Save name');
    await editor.tap('Remove Hall mirror');
    await editor.tap('Remove');
    await editor.tap('Back');
  });
  await startChallenge(phone);
  await phone.restart(at('07:10'));
  await phone.sees('Find Hall mirror');
  await phone.sees('This alarm is strict');
  await expect(phone.button(WAY_OUT)).toBeHidden();
  await expect(phone.role('textbox')).toHaveCount(0);
  await phone.hears('twin_bell');
});

test("a partner's question is answered offline, in any case and spacing", async ({ newPhone }) => {
  const { sleeper, author } = await questionCouple(newPhone);
  const sent = [];
  author.page.on('request', (request) => sent.push(request.postData() ?? ''));
  await writeQuestion(author, 'Where did we meet?', "Zoë's Café");
  expect(sent.join()).toContain('Where did we meet?');
  expect(sent.join().toLowerCase()).not.toContain('zoë');
  await expect.poll(async () => (await sleeper.stored()).questions).toHaveLength(1);

  await sleeper.goOffline();
  await startChallenge(sleeper);
  await sleeper.fill('Your answer', 'the station');
  await sleeper.tap('Check answer');
  await sleeper.sees('Not quite');
  await sleeper.hears('twin_bell');
  await sleeper.fill('Your answer', '  ZOE\u0308’S   café ');
  await sleeper.tap('Check answer');
  await endsAs(sleeper, 'partner');
  await sleeper.goOnline();
  await author.sees(/^Answered$/);

  await author.tap('Back');
  await author.tap('Unpair');
  await author.sees('Unpair from Ada?');
  await author.tap('Unpair');
  for (const phone of [sleeper, author]) {
    await expect.poll(async () => (await phone.stored()).questions).toEqual([]);
  }
});

test('escape: a blank answer, or having the question withdrawn while it rings', async ({
  newPhone,
}) => {
  const { sleeper, author } = await questionCouple(newPhone);
  await writeQuestion(author, 'My middle name?', 'Grace');
  await expect.poll(async () => (await sleeper.stored()).questions).toHaveLength(1);
  await startChallenge(sleeper);
  await author.tap(/^Withdraw/);
  await expect.poll(async () => (await sleeper.stored()).questions).toEqual([]);
  await sleeper.fill('Your answer', ' ');
  await sleeper.tap('Check answer');
  await sleeper.sees('My middle name?');
  await sleeper.waitUntil(at('07:03'));
  await sleeper.tap(WAY_OUT);
  await solvesHardMath(sleeper);
});

test('a get-up alarm needs a code, and a partner alarm without a partner is hard math', async ({
  phone,
}) => {
  await buyPro(phone);
  await setAlarm(phone, '07:00', async () => {
    await chooseChallenge(phone, /^Get-up/);
    await phone.tap('Back');
    await phone.tap('Save');
    await phone.sees('Register a wake code before you save');
    await chooseChallenge(phone, /^Partner/);
    await phone.tap('Back');
  });
  await startChallenge(phone);
  await solvesHardMath(phone);
});
