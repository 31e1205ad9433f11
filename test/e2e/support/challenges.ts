import type { Phone } from '../../../dev/driver/phone';
import { setAlarm, buyPro, pair } from '../../../dev/driver/steps';

export const WITH_CAMERA = { name: 'Ada', permissions: ['camera'] };

export async function chooseChallenge(phone: Phone, name: RegExp) {
  await phone.tap(/^Challenge/);
  await phone.tap(name, 'radio');
}

/** Registers whatever the camera is being shown. */
export async function chooseGetUp(phone: Phone) {
  await chooseChallenge(phone, /^Get-up/);
  await phone.tap('Choose a wake code');
  await phone.tap('Scan a new code');
  await phone.fill('Code name', 'Bathroom toothpaste');
  await phone.tap('Save name');
}

export async function writeQuestion(author: Phone, question: string, answer: string) {
  await author.fill('Question', question);
  await author.fill('Answer', answer);
  await author.tap('Add to the queue');
  await author.button(`Withdraw: ${question}`).waitFor();
}

/** Two paired Pro accounts: a sleeper with a partner challenge at 07:00, and an author at the form. */
export async function questionCouple(newPhone) {
  const [sleeper, author] = await Promise.all([
    newPhone({ name: 'Ada' }),
    newPhone({ name: 'Ravi' }),
  ]);
  await Promise.all([buyPro(sleeper), buyPro(author)]);
  await setAlarm(sleeper, '07:00', async () => {
    await chooseChallenge(sleeper, /^Partner/);
    await sleeper.tap('Back');
  });
  await pair(sleeper, author);
  await author.tap('Write partner challenge');
  return { sleeper, author };
}
