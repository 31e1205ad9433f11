import { PROBLEMS_IN_A_ROW } from '@shared/challenges/math';
import { plural } from '@shared/format/amounts';
import type { DayResult } from '@shared/history/recent';
import type { ChallengeType, Difficulty } from '@shared/model/alarm';
import type { StatusView } from '@shared/partner/view';
import type { IconName } from '@/components/Icon';
import type { Tone } from './tokens';

// The names, icons and colours that more than one screen gives to the same thing.

export const CHALLENGES: Record<ChallengeType, { name: string; icon: IconName }> = {
  math: { name: 'Math', icon: 'hash' },
  getup: { name: 'Get-up', icon: 'maximize' },
  partner: { name: 'Partner', icon: 'message-circle' },
};

export const DIFFICULTY_NAMES: Record<Difficulty, string> = {
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
};

export function describeMath(difficulty: Difficulty): string {
  const count = PROBLEMS_IN_A_ROW[difficulty];
  return `Solve ${plural(count, `${difficulty} problem`)}${count > 1 ? ' in a row' : ''}`;
}

export const STATUS_TONES: Record<StatusView['status'], Tone> = {
  none: 'secondary',
  scheduled: 'partner',
  ringing: 'action',
  snoozing: 'action',
  awake: 'awake',
  missed: 'cost',
};

export const VERDICTS: Record<DayResult['verdict'], { word: string; icon: IconName; tone: Tone }> =
  {
    none: { word: 'No alarm', icon: 'minus', tone: 'secondary' },
    kept: { word: 'Awake', icon: 'check', tone: 'awake' },
    snoozed: { word: 'Snoozed', icon: 'clock', tone: 'action' },
    missed: { word: 'Missed', icon: 'x', tone: 'cost' },
  };

export const CAMERA_FAULTS = {
  denied: 'Twinbell may not use the camera',
  broken: 'The camera would not start',
};
