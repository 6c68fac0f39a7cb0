import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useVideoPlayer } from './video-player';

/** Draws nothing. While its screen is in front, the player's page is loaded and waits for a tap. */
export function WarmPlayer(): null {
  const player = useVideoPlayer();
  useFocusEffect(useCallback(() => player.keepWarm(), [player]));
  return null;
}
