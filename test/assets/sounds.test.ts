import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { DEFAULT_SOUND_ID, NUDGE_SOUND_ID, soundById, SOUNDS } from '@shared/sounds';

import { loudness, peakDecibels, seamBend } from './measure';
import { readWav } from './readWav';

const FOLDER = path.join(__dirname, '../../client/assets/sounds');
const IDS = [...SOUNDS.map(({ id }) => id), NUDGE_SOUND_ID];
const fileOf = (id: string) => path.join(FOLDER, `${id}.wav`);
const FILES = IDS.map((id) => ({ id, ...readWav(fileOf(id)) }));

describe('the catalogue', () => {
  it('lists twelve sounds from gentle to harsh', () => {
    expect(SOUNDS).toHaveLength(12);
    expect(SOUNDS.map(({ group }) => group).join('')).toMatch(/^(gentle)+(lively)+(harsh)+$/);
  });

  it('has ids that Android accepts as resource names', () => {
    expect(IDS.filter((id) => !/^[a-z][a-z0-9_]*$/.test(id))).toEqual([]);
  });

  it('has descriptions short enough for a card', () => {
    expect(SOUNDS.filter(({ description }) => description.length > 45)).toEqual([]);
  });

  it('finds each sound by its id', () => {
    expect(SOUNDS.map(({ id }) => soundById(id))).toEqual(SOUNDS);
  });

  it.each(['retired_sound', '', NUDGE_SOUND_ID])('falls back to the default for "%s"', (id) => {
    expect(soundById(id).id).toBe(DEFAULT_SOUND_ID);
  });
});

describe('the folder', () => {
  it('holds a file for each sound and no other', () => {
    const found = readdirSync(FOLDER).filter((name) => name.endsWith('.wav'));
    expect(found.sort()).toEqual(IDS.map((id) => `${id}.wav`).sort());
  });

  it('gives the app the same file for an id as the notification plays', () => {
    for (const id of IDS) jest.doMock(fileOf(id), () => `${id}.wav`);
    expect(jest.requireActual('@/assets/sounds')).toEqual({
      SOUND_FILES: Object.fromEntries(IDS.map((id) => [id, `${id}.wav`])),
    });
  });

  it('takes under 14 MB', () => {
    expect(IDS.reduce((sum, id) => sum + statSync(fileOf(id)).size, 0)).toBeLessThan(14_000_000);
  });

  it('is loud, and matched within 3 dB', () => {
    const levels = FILES.map(loudness);
    expect(Math.min(...levels)).toBeGreaterThan(-12);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(3);
  });
});

describe.each(FILES)('$id', ({ id, header, samples, sampleRate }) => {
  const [shortest, longest] = id === NUDGE_SOUND_ID ? [2, 4] : [20, 29];

  it('is mono 16-bit PCM', () => {
    expect(header).toEqual({
      container: 'RIFF WAVE',
      missingBytes: 0,
      isPcm: true,
      channels: 1,
      bytesPerSecond: 2 * sampleRate,
      bitsPerSample: 16,
    });
  });

  it(`lasts ${shortest} to ${longest} seconds`, () => {
    expect(samples.length / sampleRate).toBeGreaterThanOrEqual(shortest);
    expect(samples.length / sampleRate).toBeLessThanOrEqual(longest);
  });

  it('does not clip', () => {
    expect(peakDecibels(samples)).toBeLessThan(-0.9);
  });

  it('sounds within 30 ms', () => {
    expect(peakDecibels(samples.subarray(0, 0.03 * sampleRate))).toBeGreaterThan(-12);
  });

  it('loops without a click', () => {
    const { atSeam, nearby } = seamBend({ samples, sampleRate });
    expect(atSeam).toBeLessThanOrEqual(nearby);
  });
});

describe('the measurements', () => {
  const sampleRate = 22_050;
  const sine = (hz: number) => ({
    sampleRate,
    samples: new Float32Array(sampleRate).map((_, index) =>
      Math.sin((2 * Math.PI * hz * index) / sampleRate),
    ),
  });

  it('read a full-scale 997 Hz tone as -3 LUFS', () => {
    expect(loudness(sine(997))).toBeCloseTo(-3.01, 1);
  });

  it('find the click in a tone cut off mid-cycle', () => {
    const { atSeam, nearby } = seamBend(sine(997.25));
    expect(atSeam).toBeGreaterThan(nearby);
  });
});
