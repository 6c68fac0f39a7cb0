import { Platform } from 'react-native';
import type { PlayerTraits } from './player-traits';

// An event may be a late one from an earlier source, so the status has to bear a failure out.

const android: PlayerTraits = {
  statusLastsMs: 500,
  pauseSettlesMs: 0,
  parksOnClip: true,
  needsArtworkFile: false,
  condition(_player, { playbackState, playing }, { error, wentIdle }) {
    // A car's Stop is idle too. An error's event comes first, though a read can come before both.
    if (playbackState === 'idle') return error ? 'failed' : wentIdle ? 'paused' : 'buffering';
    if (playbackState === 'ended' || playbackState === 'buffering') return playbackState;
    return playing ? 'normal' : 'paused';
  },
};

const ios: PlayerTraits = {
  statusLastsMs: 500,
  pauseSettlesMs: 300,
  parksOnClip: false,
  needsArtworkFile: true,
  condition(_player, { timeControlStatus, reasonForWaitingToPlay, isLoaded }, history) {
    if (timeControlStatus === 'playing') return 'normal';
    const isPaused = timeControlStatus === 'paused';
    if (isPaused || reasonForWaitingToPlay === 'noItemToPlay') {
      if (history.hasFinished) return 'ended';
      // The queue can drop an item that fails in mid-play, with no error, which looks like a pause.
      if (history.error || (history.wasLoaded && !isLoaded)) return 'failed';
    }
    return isPaused ? 'paused' : 'buffering';
  },
};

export const platformPlayer = Platform.OS === 'android' ? android : ios;
