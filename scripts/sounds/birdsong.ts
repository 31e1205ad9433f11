import { seededRandom } from './random';
import { cycle } from './score';
import { Loop, LOOP_SECONDS, type Signal, TAU } from './signal';
import { ease, sustained } from './voices';

type Syllable = readonly [seconds: number, fromHz: number, toHz: number, warbleHz?: number];

interface Song {
  syllables: readonly Syllable[];
  breath: number;
}

const repeated = (length: number, syllable: (turn: number) => Syllable) =>
  Array.from({ length }, (_, turn) => syllable(turn));

const SONGS: readonly Song[] = [
  {
    breath: 0.05,
    syllables: [
      [0.1, 2200, 3100],
      [0.16, 3000, 2300],
      [0.1, 2400, 3400],
      [0.28, 2900, 2500, 220],
      [0.14, 2100, 3600],
    ],
  },
  { breath: 0.022, syllables: repeated(14, (turn) => [0.045, 4500 - 70 * turn, 3200 - 60 * turn]) },
  {
    breath: 0.07,
    syllables: [
      [0.36, 3150, 3050],
      [0.2, 2550, 2500],
      [0.26, 2520, 2480],
    ],
  },
  { breath: 0.06, syllables: repeated(6, (turn) => [0.15 - 0.012 * turn, 1700, 3700]) },
  {
    breath: 0.035,
    syllables: repeated(8, (turn) => (turn % 2 ? [0.11, 2900, 2750, 120] : [0.08, 3900, 4200])),
  },
];

const WARBLES_PER_SECOND = 38;
const TURN_SECONDS = 1.5;

function sing(loop: Loop, song: Song, start: number, register: number, gain: number): void {
  let at = start;
  for (const [seconds, fromHz, toHz, warbleHz = 0] of song.syllables) {
    const chirp = sustained({
      seconds,
      edge: seconds / 4,
      timbre: (harmonic) => 0.07 ** (harmonic - 1),
      pitch: (progress) => {
        const warble = warbleHz * Math.sin(TAU * WARBLES_PER_SECOND * seconds * progress);
        return register * (fromHz + (toHz - fromHz) * ease(progress) + warble);
      },
    });
    loop.add(at, chirp, gain);
    // Two faint echoes put the bird out of doors.
    loop.add(at + 0.083, chirp, gain * 0.12);
    loop.add(at + 0.191, chirp, gain * 0.05);
    at += seconds + song.breath;
  }
}

/** A near bird sings, and a farther one answers. */
export function dawnChorus(): Signal {
  const random = seededRandom(21);
  const loop = new Loop();
  for (let turn = 0; turn < LOOP_SECONDS / TURN_SECONDS; turn++) {
    const at = turn === 0 ? 0 : turn * TURN_SECONDS + random(-0.2, 0.2);
    const answer = cycle(SONGS, turn + Math.floor(random(2, SONGS.length)));
    sing(loop, cycle(SONGS, turn), at, random(0.9, 1.06), random(0.8, 1));
    sing(loop, answer, at + random(0.6, 0.95), random(0.7, 0.95), 0.25);
  }
  return loop.samples;
}
