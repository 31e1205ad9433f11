import { seededRandom } from './random';
import { readScore } from './score';
import { Loop, LOOP_SECONDS, type Signal } from './signal';
import { ease, type Mode, struck, sustained } from './voices';

const squareWave = (harmonic: number) => (harmonic % 2) / harmonic;

/** Each second holds more beeps than the ones before, until there is no pause left. */
export function bedsideBeeper(): Signal {
  const beepsEachSecond = [2, 2, 2, 4, 4, 4, 4, 6, 6, 8, 8, 7];
  const beep = sustained({ seconds: 0.075, pitch: () => 2_048, timbre: squareWave, edge: 0.003 });
  const loop = new Loop();
  for (let round = 0; round < LOOP_SECONDS; round += beepsEachSecond.length) {
    beepsEachSecond.forEach((count, second) => {
      for (let index = 0; index < count; index++) loop.add(round + second + index / 8, beep);
    });
  }
  return loop.samples;
}

export function potsAndPans(): Signal {
  const random = seededRandom(40);
  // Dented metal has many modes, in no musical relation.
  const cookware = (pitch: number, decay: number) => {
    const modes = Array.from({ length: 8 }, (_, index): Mode => [
      1 + 0.8 * index + random(-0.2, 0.2),
      ((-1) ** index * random(0.5, 1)) / (1 + 1.2 * Math.abs(index - 1)),
      decay * random(0.6, 1.2),
    ]);
    return struck(pitch, modes);
  };
  const kitchen = {
    pot: cookware(480, 0.2),
    pan: cookware(690, 0.22),
    tin: cookware(1_450, 0.1),
    lid: cookware(980, 0.45),
  };
  const phrase = [
    'pot . tin pot pan . tin . pot pot . tin pan . lid .',
    'pot . tin pot pan . . pan . pan tin tin lid . . .',
    'pot pan . pot pan . pot pan tin . tin . lid . lid .',
    'tin tin tin tin pan pan pan pan pot pot pot pot lid . . .',
  ];
  const steps = readScore([phrase, phrase, phrase].flat(), LOOP_SECONDS);
  const loop = new Loop();
  for (const [name, clang] of Object.entries(kitchen)) {
    for (const { symbol, at } of steps) {
      if (symbol === name) loop.add(at + random(0, 0.006), clang, random(0.8, 1));
    }
  }
  return loop.samples;
}

/** A 520 Hz square wave in the temporal-three pattern: three half-second tones every 4 seconds. */
export function heavySleeper(): Signal {
  const tone = sustained({ seconds: 0.5, pitch: () => 520, timbre: squareWave });
  const loop = new Loop();
  for (let round = 0; round < LOOP_SECONDS; round += 4) {
    for (const second of [0, 1, 2]) loop.add(round + second, tone);
  }
  return loop.samples;
}

/** Two rotors a minor third apart wind up quickly and coast down slowly. */
export function stormSiren(): Signal {
  const wails = 8;
  const windUp = 0.35;
  const speed = (progress: number) => {
    const wail = (progress * wails) % 1;
    return ease(wail / windUp) * ease((1 - wail) / (1 - windUp));
  };
  const loop = new Loop();
  // A rotor averages 1.5 times its lowest pitch, which must make whole cycles for the ends to meet.
  for (const [lowestHz, gain] of [
    [550, 1],
    [660, 0.6],
  ] as const) {
    const rotor = sustained({
      seconds: LOOP_SECONDS,
      edge: 0,
      pitch: (progress) => lowestHz * (1 + speed(progress)),
      timbre: (harmonic) => (harmonic % 2 ? 1 : 0.45) / harmonic,
    });
    loop.add(0, rotor, gain);
  }
  return loop.samples;
}
