import { pitchOf, readScore } from './score';
import { Loop, LOOP_SECONDS, type Signal, TAU } from './signal';
import { ease, type Mode, struck, sustained } from './voices';

const MARIMBA_BAR: Mode[] = [
  [1, 1, 0.2],
  [3.98, 0.45, 0.06],
  [9.2, 0.14, 0.015],
];

// A string plucked a fifth of the way along. Alternating signs keep the peak low.
const NYLON_STRING = Array.from({ length: 12 }, (_, index): Mode => {
  const harmonic = index + 1;
  const level = Math.sin(Math.PI * harmonic * 0.19) / harmonic ** 1.4;
  return [harmonic * (1 + 0.0001 * index ** 2), (-1) ** index * level, 0.7 / harmonic ** 0.7];
});

export function hopscotch(): Signal {
  const skip = [
    'F5 . A5 C6 . A5 C6 . D6 . C6 . A5 . G5 A5',
    'D5 . F5 A5 . F5 A5 . C6 . A5 . G5 F5 G5 .',
  ];
  const hop = [
    'D6 D6 . A#5 . F5 A#5 . F6 . D6 . C6 A#5 A5 .',
    'G5 . C6 E6 . C6 G5 . E6 D6 C6 . G5 . E5 .',
  ];
  const land = [
    'A#5 . D6 F6 . D6 F6 . G6 . F6 . D6 . A#5 .',
    'C6 C6 . E6 . G6 E6 . C6 . A#5 A5 G5 . C5 .',
  ];
  const bass = [
    'F4 . . C5 . . A4 .',
    'A4 . . F4 . . A4 .',
    'A#4 . . F4 . . D5 .',
    'G4 . . C5 . . G4 .',
  ];
  const loop = new Loop();
  for (const { symbol, at } of readScore([skip, hop, skip, land, hop, land].flat(), LOOP_SECONDS)) {
    loop.add(at, struck(pitchOf(symbol), MARIMBA_BAR, { attack: 0.002 }));
  }
  for (const { symbol, at } of readScore(
    [bass, bass, bass.slice(2), bass.slice(2)].flat(),
    LOOP_SECONDS,
  )) {
    loop.add(at, struck(pitchOf(symbol), MARIMBA_BAR, { attack: 0.003 }), 0.55);
  }
  return loop.samples;
}

export function sunnySide(): Signal {
  // Voiced high on the neck, because a phone's speaker loses the open strings.
  const [g, eMinor, c, d] = ['D5 G4 B4 G5', 'E5 G4 B4 G5', 'E5 G4 C5 G5', 'F#5 A4 D5 A5'];
  const chords = [g, eMinor, c, d, g, c, g, d, eMinor, c, g, d];
  const barSeconds = LOOP_SECONDS / chords.length;
  const strums = readScore(['down - down up - up down up'], barSeconds);
  const loop = new Loop();
  chords.forEach((chord, bar) => {
    const strings = chord.split(' ').map(pitchOf);
    for (const { symbol, at, seconds } of strums) {
      const isDown = symbol === 'down';
      (isDown ? strings : [...strings].reverse()).forEach((pitch, order) => {
        const pluck = struck(pitch, NYLON_STRING, { attack: 0.002, mutedAfter: seconds });
        loop.add(bar * barSeconds + at + order * 0.011, pluck, isDown ? 1 : 0.75);
      });
    }
  });
  return loop.samples;
}

function bugleNote(pitch: number, seconds: number): Signal {
  return sustained({
    seconds,
    edge: 0.018,
    // The lips scoop up to the note, and a long one gains vibrato.
    pitch: (progress) => {
      const time = progress * seconds;
      const vibrato = 0.005 * ease(time / 0.5) * Math.sin(TAU * 5.5 * time);
      return pitch * (1 - 0.035 * Math.exp(-time / 0.018) + vibrato);
    },
    // Brass brightens as the breath builds, around the bell's resonance near 1.3 kHz.
    timbre: (harmonic, time) =>
      ease(time / (0.007 * harmonic)) / (1 + ((harmonic * pitch - 1300) / 1000) ** 2),
  });
}

export function campBugle(): Signal {
  const call = ['C5 C5 C5 G5 - - E5 - G5 C5 - -', 'G4 - C5 E5 - C5 G5 - - - - .'];
  const rise = ['E5 E5 E5 G5 - E5 C6 - - G5 - E5', 'C5 - E5 G4 - G4 G4 - - - . .'];
  const march = ['G5 - G5 G5 E5 C5 G5 - G5 G5 E5 C5', 'G4 C5 E5 G5 - C6 G5 - - - . .'];
  const close = ['C6 - G5 E5 - G5 E5 C5 G4 E5 - G4', 'C5 - C5 C5 - - - - - . . .'];
  const loop = new Loop();
  for (const { symbol, at, seconds } of readScore(
    [call, rise, call, march, call, close].flat(),
    LOOP_SECONDS,
  )) {
    const note = bugleNote(pitchOf(symbol), seconds - 0.03);
    loop.add(at, note);
    loop.add(at + 0.21, note, 0.12);
  }
  return loop.samples;
}
