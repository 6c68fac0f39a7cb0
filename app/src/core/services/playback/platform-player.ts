import { Platform } from 'react-native';
import type { PlayerTraits } from './player-traits';

// An event may be a late one from an earlier source, so the status has to bear a failure out.

const android: PlayerTraits = {
  ticksFromSilence: true,
  replaceKeepsIntent: true,
  pauseSettlesMs: 0,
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
  condition(_player, { timeControlStatus, reasonForWaitingToPlay }, reportedFailure) {
    if (timeControlStatus === 'playing') return 'normal';
    const isPaused = timeControlStatus === 'paused';
    if (reportedFailure && (isPaused || reasonForWaitingToPlay === 'noItemToPlay')) return 'failed';
    return isPaused ? 'interrupted' : 'buffering';
  },
};

export const platformPlayer = Platform.OS === 'android' ? android : ios;
