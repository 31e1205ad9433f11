import { seededRandom } from './random';
import { cycle } from './score';
import { Loop, LOOP_SECONDS, type Signal } from './signal';
import { type Mode, struck } from './voices';

const BELL_PITCHES = [1_175, 1_322];

// A pressed steel dome is never quite round, so its modes come in close pairs.
const STEEL_DOME: Mode[] = [
  [1, 0.9, 0.55],
  [1.005, 0.3, 0.55],
  [2.32, 1, 0.4],
  [2.331, 0.35, 0.4],
  [3.67, 0.55, 0.25],
  [3.693, 0.2, 0.25],
  [5.41, 0.25, 0.12],
];

// While the hammer runs, each blow also damps what was left of the last.
const HAMMERED_DOME = STEEL_DOME.map(([ratio, level, decay]): Mode => [ratio, level, decay / 5]);

const ESCAPEMENT: Mode[] = [
  [1, 1, 0.008],
  [1.62, 0.8, 0.006],
  [3.1, 0.6, 0.004],
];

const BLOWS_PER_SECOND = 19;
const BLOWS_PER_PEAL = 44;
const PEAL_SECONDS = 3;

/** A sprung hammer rattles between two bells, then lets both ring out before the next peal. */
export function twinBell(): Signal {
  const random = seededRandom(2);
  const clack = struck(610, ESCAPEMENT);
  const loop = new Loop();
  for (let peal = 0; peal < LOOP_SECONDS; peal += PEAL_SECONDS) {
    for (let blow = 0; blow < BLOWS_PER_PEAL; blow++) {
      const at = peal + blow / BLOWS_PER_SECOND + random(0, 0.003);
      const ringsOut = blow >= BLOWS_PER_PEAL - BELL_PITCHES.length;
      const bell = struck(cycle(BELL_PITCHES, blow), ringsOut ? STEEL_DOME : HAMMERED_DOME);
      loop.add(at, bell, random(0.85, 1));
      loop.add(at, clack, 0.5);
    }
  }
  return loop.samples;
}
