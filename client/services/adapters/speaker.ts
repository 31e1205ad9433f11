import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import { NUDGE_SOUND_ID, soundById } from '@shared/sounds';
import { SOUND_FILES } from '@/assets/sounds';
import type { Speaker } from '../ringing';

export const ALARM_VIBRATION = [0, 800, 400, 800, 400];
export const NUDGE_VIBRATION = [0, 150, 80, 150, 80, 600];

/** No event covers every way that playback can stop, so the player is simply looked at. */
const WATCH_EVERY = 500;
const STALLS_BEFORE_RELOAD = 8;

function play(player: AudioPlayer) {
  try {
    player.play();
  } catch {
    // iOS refuses during a phone call. The ring's watch tries again until the call is over.
  }
}

function discard(player: AudioPlayer) {
  player.pause();
  player.remove();
}

export function createSpeaker(): Speaker {
  let loaded: { soundId: string; player: AudioPlayer } | null = null;
  let nudgePlayer: AudioPlayer | null = null;
  let watch: ReturnType<typeof setInterval> | null = null;
  let position = 0;
  let stalls = 0;
  let isVibrating = false;

  function open(file: number): AudioPlayer {
    void setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    return createAudioPlayer(file);
  }

  function load(soundId: string): AudioPlayer {
    if (loaded?.soundId !== soundId) {
      if (loaded) discard(loaded.player);
      loaded = { soundId, player: open(SOUND_FILES[soundById(soundId).id]) };
    }
    return loaded.player;
  }

  /** A player that has stopped advancing may be broken for good, so a new one takes its place. */
  function watchOver() {
    if (!loaded) return;
    const { soundId, player } = loaded;
    stalls = player.currentTime === position ? stalls + 1 : 0;
    position = player.currentTime;
    if (stalls >= STALLS_BEFORE_RELOAD) {
      stalls = 0;
      discard(player);
      loaded = null;
      load(soundId);
    }
    keepPlaying();
  }

  function keepPlaying() {
    if (!loaded) return;
    Object.assign(loaded.player, { loop: true, muted: false, volume: 1 });
    if (loaded.player.paused) play(loaded.player);
  }

  function setVibrating(vibrate: boolean) {
    if (vibrate === isVibrating) return;
    isVibrating = vibrate;
    if (vibrate) Vibration.vibrate(ALARM_VIBRATION, true);
    else Vibration.cancel();
  }

  return {
    ring({ soundId, vibrate }) {
      load(soundId);
      keepPlaying();
      setVibrating(vibrate);
      watch ??= setInterval(watchOver, WATCH_EVERY);
    },
    silence() {
      if (watch === null) return;
      clearInterval(watch);
      watch = null;
      if (loaded) discard(loaded.player);
      loaded = null;
      setVibrating(false);
    },
    prepare(soundId) {
      if (watch === null) load(soundId);
    },
    preview(soundId) {
      const player = open(SOUND_FILES[soundById(soundId).id]);
      player.loop = true;
      play(player);
      return () => discard(player);
    },
    playNudge() {
      if (nudgePlayer) discard(nudgePlayer);
      nudgePlayer = open(SOUND_FILES[NUDGE_SOUND_ID]);
      play(nudgePlayer);
      // A second pattern would replace the alarm's own, which must go on.
      if (!isVibrating) Vibration.vibrate(NUDGE_VIBRATION);
    },
  };
}
