import type { PlayerTraits } from './player-traits';

export const platformPlayer: PlayerTraits = {
  statusLastsMs: 0,
  pauseSettlesMs: 100,
  parksOnClip: true,
  needsArtworkFile: false,
  // Each source gets an element of its own, so no event is ever late.
  condition(player, { didJustFinish }, { error, hasFinished }) {
    if (error) return 'failed';
    if (hasFinished || didJustFinish) return 'ended';
    return player.paused ? 'paused' : 'normal';
  },
};
