import { seededRandom } from './random';
import { cycle, pitchOf, readScore } from './score';
import { Loop, LOOP_SECONDS, type Signal } from './signal';
import { type Mode, struck } from './voices';

// A mode slightly detuned from another beats against it, which gives metal its shimmer.
const ELECTRIC_PIANO: Mode[] = [
  [1, 1, 0.8],
  [1.004, 0.2, 0.8],
  [2, 0.45, 0.55],
  [3, 0.2, 0.35],
  [4, 0.07, 0.2],
];
const CHIME_TUBE: Mode[] = [
  [1, 1, 1.1],
  [1.003, 0.3, 1.1],
  [2.756, 0.6, 0.6],
  [5.404, 0.25, 0.22],
  [8.933, 0.1, 0.07],
];
const COMB_TOOTH: Mode[] = [
  [1, 1, 0.5],
  [2, 0.1, 0.2],
  [6.267, 0.25, 0.05],
];

export function firstLight(): Signal {
  const bars = [
    'A4 C#5 E5 G#5 B5 - - -',
    'A4 D5 F#5 A5 C#6 - - -',
    'F#4 C#5 E5 A5 C#6 - B5 -',
    'G#4 B4 E5 F#5 B5 - - -',
    'A4 E5 A5 C#6 E6 - - -',
    'B4 D5 F#5 A5 D6 - C#6 B5',
  ];
  const loop = new Loop();
  for (const { symbol, at } of readScore(bars, LOOP_SECONDS)) {
    loop.add(at, struck(pitchOf(symbol), ELECTRIC_PIANO, { attack: 0.012 }));
  }
  return loop.samples;
}

export function porchChimes(): Signal {
  const tubes = ['G5', 'A5', 'B5', 'D6', 'E6', 'G6'].map((note) =>
    struck(pitchOf(note), CHIME_TUBE),
  );
  const gustSeconds = 4;
  const random = seededRandom(7);
  const loop = new Loop();
  let tube = 0;
  for (let gust = 0; gust < LOOP_SECONDS; gust += gustSeconds) {
    // Each gust opens with a flurry, and the strikes thin out as it dies down.
    for (let at = 0; at < gustSeconds - 0.3; at += random(0.07, 0.2) * (1 + 1.4 * at)) {
      tube += Math.floor(random(1, tubes.length));
      loop.add(gust + at, cycle(tubes, tube), random(0.65, 1));
    }
  }
  return loop.samples;
}

export function musicBox(): Signal {
  const melody = [
    'E6 - - G6 C7 -',
    'B6 - G6 - E6 -',
    'F6 - - A6 D7 C7',
    'G6 - - - - -',
    'A6 - - G6 F6 -',
    'G6 - E6 - C6 -',
    'D6 E6 F6 - A6 -',
    'G6 - - - F6 D6',
    'E6 - - G6 C7 -',
    'E7 - D7 - B6 -',
    'C7 - - A6 F6 A6',
    'G6 - - - E6 -',
    'F6 - A6 - D6 -',
    'B5 - D6 G6 F6 D6',
    'C6 - - - - -',
    '. . G5 B5 C6 D6',
  ];
  const [c, eMinor, f, dMinor, g] = ['C5 E5 G5', 'B4 E5 G5', 'A4 F5 A5', 'D5 F5 A5', 'G4 D5 F5'];
  const waltz = [c, eMinor, f, c, f, c, dMinor, g, c, eMinor, f, c, dMinor, g, c, g];
  const loop = new Loop();
  for (const { symbol, at } of readScore(melody, LOOP_SECONDS)) {
    loop.add(at, struck(pitchOf(symbol), COMB_TOOTH));
  }
  for (const { symbol, at } of readScore(waltz, LOOP_SECONDS)) {
    loop.add(at, struck(pitchOf(symbol), COMB_TOOTH), 0.45);
  }
  return loop.samples;
}
