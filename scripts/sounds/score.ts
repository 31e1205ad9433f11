const NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

/** The frequency of a note such as `F#5`. */
export function pitchOf(note: string): number {
  const semitone = NOTE_NAMES.indexOf(note.slice(0, -1));
  const octave = Number(note.slice(-1));
  if (semitone < 0 || Number.isNaN(octave)) throw new Error(`"${note}" is not a note`);
  return 440 * 2 ** (octave - 4 + (semitone - 9) / 12);
}

interface Step {
  symbol: string;
  at: number;
  seconds: number;
}

/** Spreads the bars' steps evenly over a time. `-` holds the step before it and `.` is a rest. */
export function readScore(bars: readonly string[], totalSeconds: number): Step[] {
  const symbols = bars.flatMap((bar) => bar.split(' '));
  const stepSeconds = totalSeconds / symbols.length;
  return symbols.flatMap((symbol, index) => {
    if (symbol === '-' || symbol === '.') return [];
    let length = 1;
    while (symbols[index + length] === '-') length++;
    return [{ symbol, at: index * stepSeconds, seconds: length * stepSeconds }];
  });
}

export function cycle<Item>(items: readonly Item[], turn: number): Item {
  const item = items[turn % items.length];
  if (item === undefined) throw new Error(`No item for turn ${turn}`);
  return item;
}
