import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { NUDGE_SOUND_ID, SoundId } from '@shared/sounds';

import { dawnChorus } from './birdsong';
import { firstLight, musicBox, porchChimes } from './gentle';
import { bedsideBeeper, heavySleeper, potsAndPans, stormSiren } from './harsh';
import { campBugle, hopscotch, sunnySide } from './lively';
import { master } from './master';
import { nudge } from './nudge';
import type { Signal } from './signal';
import { twinBell } from './twinBell';
import { encodeWav } from './wav';

const FOLDER = path.join(__dirname, '../../client/assets/sounds');

interface Recipe {
  render: () => Signal;
  targetLufs: number;
}

// The targets span under 3 dB. Steady tones take the top of that range, and struck sounds the
// bottom, since limiting them any harder would flatten their attacks.
const RECIPES: Record<SoundId | typeof NUDGE_SOUND_ID, Recipe> = {
  first_light: { render: firstLight, targetLufs: -10 },
  porch_chimes: { render: porchChimes, targetLufs: -10.2 },
  music_box: { render: musicBox, targetLufs: -10 },
  dawn_chorus: { render: dawnChorus, targetLufs: -10 },
  hopscotch: { render: hopscotch, targetLufs: -10 },
  sunny_side: { render: sunnySide, targetLufs: -10.3 },
  camp_bugle: { render: campBugle, targetLufs: -9 },
  twin_bell: { render: twinBell, targetLufs: -9 },
  bedside_beeper: { render: bedsideBeeper, targetLufs: -7.6 },
  pots_and_pans: { render: potsAndPans, targetLufs: -9.3 },
  heavy_sleeper: { render: heavySleeper, targetLufs: -7.6 },
  storm_siren: { render: stormSiren, targetLufs: -7.6 },
  nudge: { render: nudge, targetLufs: -7.6 },
};

for (const [id, { render, targetLufs }] of Object.entries(RECIPES)) {
  const { samples, lufs, limitedDb } = master(render(), targetLufs);
  writeFileSync(path.join(FOLDER, `${id}.wav`), encodeWav(samples));
  console.log(`${id}.wav: ${lufs.toFixed(1)} LUFS, peaks limited by ${limitedDb.toFixed(1)} dB`);
}
