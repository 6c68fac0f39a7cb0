import type { PlayerTraits } from './player-traits';

export const platformPlayer: PlayerTraits = {
  ticksFromSilence: false,
  replaceKeepsIntent: false,
  pauseSettlesMs: 100,
  pauseCancelsResume: true,
  needsArtworkFile: false,
  // Each source gets an element of its own, so no event is ever late.
  condition(player, { didJustFinish }, { reportedFailure }) {
    if (reportedFailure || didJustFinish) return 'failed';
    return player.paused ? 'interrupted' : 'normal';
  },
};
