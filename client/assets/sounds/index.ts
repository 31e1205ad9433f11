import type { NUDGE_SOUND_ID, SoundId } from '@shared/sounds';

import bedsideBeeper from './bedside_beeper.wav';
import campBugle from './camp_bugle.wav';
import dawnChorus from './dawn_chorus.wav';
import firstLight from './first_light.wav';
import heavySleeper from './heavy_sleeper.wav';
import hopscotch from './hopscotch.wav';
import musicBox from './music_box.wav';
import nudge from './nudge.wav';
import porchChimes from './porch_chimes.wav';
import potsAndPans from './pots_and_pans.wav';
import stormSiren from './storm_siren.wav';
import sunnySide from './sunny_side.wav';
import twinBell from './twin_bell.wav';

export const SOUND_FILES: Record<SoundId | typeof NUDGE_SOUND_ID, number> = {
  first_light: firstLight,
  porch_chimes: porchChimes,
  music_box: musicBox,
  dawn_chorus: dawnChorus,
  hopscotch,
  sunny_side: sunnySide,
  camp_bugle: campBugle,
  twin_bell: twinBell,
  bedside_beeper: bedsideBeeper,
  pots_and_pans: potsAndPans,
  heavy_sleeper: heavySleeper,
  storm_siren: stormSiren,
  nudge,
};
