import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';

import { hasEnded, type Playback, type PlaybackState } from './createPlayback';

const ACTIONS = {
  pause: { icon: 'pause', label: 'Pause' },
  play: { icon: 'play', label: 'Play' },
  replay: { icon: 'replay', label: 'Play again' },
} as const;

function selectAction(state: PlaybackState) {
  if (state.isPlaying) return ACTIONS.pause;
  return hasEnded(state) ? ACTIONS.replay : ACTIONS.play;
}

export function PlayButton({ playback }: { playback: Playback }) {
  const action = useStore(playback, selectAction);
  return <IconButton {...action} variant="floating" onPress={playback.getState().togglePlaying} />;
}
