import { Phone } from '../support/phone';
import { aQuestion, PAIRED } from '../support/records';
import { HOUR, SECOND } from '../support/wallClock';
import { World } from '../support/world';
import { audit } from './audit';
import { away, flip, remove, save, skip, travel, wrongClock } from './daySteps';
import {
  doze,
  getUp,
  replayReceipts,
  snooze,
  tamper,
  wakeEarly,
  wrongAnswer,
} from './morningSteps';
import { Run, type Tally } from './run';
import type { Mishap, Step, StepOf, Story } from './story';

async function getUpForAll(run: Run, mishap: Mishap) {
  await run.phone.open();
  run.compare();
  for (let first = true; run.oracle.open[0]; first = false) {
    await getUp(run, run.oracle.open[0], first ? mishap : null);
  }
}

async function morning(run: Run, { app, acts, getsUp, mishap }: StepOf<'morning'>) {
  const { phone, oracle } = run;
  const next = oracle.nextDue(run.now);
  if (next && oracle.open.length === 0) {
    if (app === 'killed') phone.kill();
    else await phone.putAway();
    if (app === 'open') {
      await run.passUntil(next.at - 10 * SECOND);
      await phone.open();
    }
    await run.passUntil(next.at);
    run.count(`first rings with the app ${app}`);
    if (!phone.online) run.count('first rings offline');
  }
  for (const act of acts) {
    await phone.open();
    run.compare();
    if (oracle.open.length > 0) await take(run, act);
  }
  if (getsUp) return getUpForAll(run, mishap);
  phone.kill();
  await run.passUntil(Math.max(...oracle.open.map(({ endsAt }) => endsAt)));
}

const STEPS: { [Kind in Step['kind']]: (run: Run, step: StepOf<Kind>) => Promise<unknown> } = {
  ...{ morning, snooze, wrongAnswer, tamper, doze, replayReceipts, wakeEarly },
  ...{ save, switch: flip, delete: remove, skip, away, travel, wrongClock },
  network: ({ phone }, { online }) => phone.setOnline(online),
  reboot: ({ phone }) => phone.reboot(),
};

const NEED_TO_BE_UP = ['save', 'switch', 'delete', 'skip', 'wakeEarly', 'travel', 'wrongClock'];

async function take(run: Run, step: Step) {
  if (NEED_TO_BE_UP.includes(step.kind)) await getUpForAll(run, null);
  await STEPS[step.kind](run, step as never);
  run.count(`steps: ${step.kind}`);
  run.compare();
}

/** Lives a story through on a new phone. It throws at the first violation of an invariant. */
export async function play(story: Story, tally: Tally) {
  const world = new World(Date.UTC(2027, 0, 1) + story.startHour * HOUR);
  world.account().questions = [aQuestion()];
  await world.changeProfile({ ...PAIRED, proStatus: 'lifetime' });
  const phone = await new Phone(world, story.engine, story.zone).signIn();
  const run = new Run(phone, tally);
  const { oracle } = run;

  for (const step of story.steps) {
    if (oracle.open.length === 0 && ![...oracle.alarms.values()].some(({ enabled }) => enabled)) {
      await take(run, { kind: 'save', slot: 0, settings: story.firstAlarm, mishap: null });
    }
    await take(run, step);
  }
  await getUpForAll(run, null);
  await phone.setOnline(true);
  await phone.restartApp();
  await audit(run);

  const solved = oracle.mornings.filter(({ solvedAt }) => solvedAt !== null).length;
  run.count('stories');
  run.count('mornings', oracle.mornings.length);
  run.count('mornings solved in the app', solved);
  run.count('mornings missed', oracle.mornings.length - solved);
  run.count(`mornings with the system alarm "${story.engine}"`, oracle.mornings.length);
  run.count('payments', phone.appStore.confirmed.length);
  run.count('payments that became credits', phone.state.credits.length);
  run.count('statuses', world.account().reports.length);
}
