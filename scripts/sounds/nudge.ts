import { Loop, type Signal } from './signal';
import { ease, type Mode, struck, sustained } from './voices';

const DOOR: Mode[] = [
  [1, 1, 0.04],
  [1.58, 0.7, 0.028],
  [2.47, 0.5, 0.018],
  [4.1, 0.3, 0.008],
];

const ROUND_SECONDS = 1.5;

const call = (seconds: number, fromHz: number, toHz: number) =>
  sustained({
    seconds,
    edge: 0.02,
    pitch: (progress) => fromHz + (toHz - fromHz) * ease(progress * 3),
    timbre: (harmonic) => 1 / harmonic ** 2,
  });

/** Three knocks and a whistled "yoo-hoo", then again higher: a person, unlike any of the alarms. */
export function nudge(): Signal {
  const registers = [1, 1.12];
  const knock = struck(620, DOOR);
  const loop = new Loop(registers.length * ROUND_SECONDS);
  registers.forEach((register, round) => {
    const start = round * ROUND_SECONDS;
    for (const at of [0, 0.15, 0.3]) loop.add(start + at, knock);
    loop.add(start + 0.5, call(0.34, 1_100 * register, 1_760 * register));
    loop.add(start + 0.88, call(0.52, 1_600 * register, 1_480 * register));
  });
  return loop.samples;
}
