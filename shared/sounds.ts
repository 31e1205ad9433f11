export type SoundGroup = 'gentle' | 'lively' | 'harsh';

interface SoundEntry {
  /** Also the file's name, so it must be a valid Android resource name. Alarms store it. */
  id: string;
  name: string;
  description: string;
  group: SoundGroup;
}

/** Ordered from gentle to harsh. */
export const SOUNDS = [
  {
    id: 'first_light',
    name: 'First Light',
    description: 'Warm keys that climb like the sun',
    group: 'gentle',
  },
  {
    id: 'porch_chimes',
    name: 'Porch Chimes',
    description: 'Wind chimes in an early breeze',
    group: 'gentle',
  },
  {
    id: 'music_box',
    name: 'Music Box',
    description: 'A little wind-up waltz for two',
    group: 'gentle',
  },
  {
    id: 'dawn_chorus',
    name: 'Dawn Chorus',
    description: 'Birdsong just outside the window',
    group: 'gentle',
  },
  {
    id: 'hopscotch',
    name: 'Hopscotch',
    description: 'A marimba with a spring in its step',
    group: 'lively',
  },
  {
    id: 'sunny_side',
    name: 'Sunny Side',
    description: 'A ukulele strummed over breakfast',
    group: 'lively',
  },
  {
    id: 'camp_bugle',
    name: 'Camp Bugle',
    description: 'Bright brass to march you out of bed',
    group: 'lively',
  },
  {
    id: 'twin_bell',
    name: 'Twin Bell',
    description: 'Our classic, with a bell for each of you',
    group: 'lively',
  },
  {
    id: 'bedside_beeper',
    name: 'Bedside Beeper',
    description: 'Digital beeps that lose their patience',
    group: 'harsh',
  },
  {
    id: 'pots_and_pans',
    name: 'Pots and Pans',
    description: 'The whole kitchen wants you up',
    group: 'harsh',
  },
  {
    id: 'heavy_sleeper',
    name: 'Heavy Sleeper',
    description: 'A low buzz that reaches the deepest sleep',
    group: 'harsh',
  },
  {
    id: 'storm_siren',
    name: 'Storm Siren',
    description: 'For the mornings you cannot miss',
    group: 'harsh',
  },
] as const satisfies readonly SoundEntry[];

export type Sound = (typeof SOUNDS)[number];
export type SoundId = Sound['id'];

export const DEFAULT_SOUND_ID = 'twin_bell' satisfies SoundId;

/** What a partner's nudge plays. It is not offered as an alarm sound. */
export const NUDGE_SOUND_ID = 'nudge';

/** An id from another version of the app rings the default, never silence. */
export function soundById(id: string): Sound {
  return SOUNDS.find((sound) => sound.id === id) ?? soundById(DEFAULT_SOUND_ID);
}
