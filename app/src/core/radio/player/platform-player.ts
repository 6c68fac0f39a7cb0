import { Platform } from 'react-native';
import type { PlayerTraits } from './player-traits';

// An event may be a late one from an earlier source, so the status has to bear a failure out.

const android: PlayerTraits = {
  ticksFromSilence: true,
  replaceKeepsIntent: true,
  pauseSettlesMs: 0,
  pauseCancelsResume: true,
  needsArtworkFile: false,
  condition(_player, { playbackState, playing }) {
    if (playbackState === 'idle' || playbackState === 'ended') return 'failed';
    if (playbackState === 'buffering') return 'buffering';
    return playing ? 'normal' : 'interrupted';
  },
};

const ios: PlayerTraits = {
  ticksFromSilence: true,
  replaceKeepsIntent: false,
  pauseSettlesMs: 300,
  pauseCancelsResume: false,
  needsArtworkFile: true,
  condition(_player, { timeControlStatus, reasonForWaitingToPlay, isLoaded }, history) {
    if (timeControlStatus === 'playing') return 'normal';
    // The queue can drop an item that fails in mid-play, with no error, which looks like a pause.
    const hasFailed = history.reportedFailure || (history.wasLoaded && !isLoaded);
    const isPaused = timeControlStatus === 'paused';
    if (hasFailed && (isPaused || reasonForWaitingToPlay === 'noItemToPlay')) return 'failed';
    return isPaused ? 'interrupted' : 'buffering';
  },
};

export const platformPlayer = Platform.OS === 'android' ? android : ios;
