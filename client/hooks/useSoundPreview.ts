import { useEffect, useState } from 'react';
import { useSession } from './session';
import { useFrontEvent } from './wake';

/** Plays one sound at a time, and stops on leaving the screen or the app, and for an alarm. */
export function useSoundPreview() {
  const { speaker, lifecycle } = useSession().services;
  const [playingId, setPlayingId] = useState<string | null>(null);
  if (useFrontEvent() && playingId) setPlayingId(null);
  useEffect(() => (playingId ? speaker.preview(playingId) : undefined), [speaker, playingId]);
  useEffect(() => lifecycle.onChange(() => setPlayingId(null)), [lifecycle]);
  return { playingId, toggle: (id: string) => setPlayingId(id === playingId ? null : id) };
}
