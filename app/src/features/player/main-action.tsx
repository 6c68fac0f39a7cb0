import videoIcon from '@iconify-icons/ic/round-smart-display';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { playerText } from '@/locales/player';
import { useText } from '@/locales/use-text';
import type { PageTint } from '@/theme/station-colours';
import { PillButton } from '@/views/controls/pill-button';
import { usePlaybackStatus } from '@/views/player/use-playback';
import { useTransportButtons } from '@/views/player/use-transport-buttons';

/** The one pill: the way out of a dead station, otherwise the song's video. */
export function MainAction({ tint }: { tint: PageTint }): ReactNode {
  const track = useStore(useServices().titles.store, (state) => state.track);
  const text = useText(playerText);
  const { next } = useTransportButtons();
  if (usePlaybackStatus().isUnavailable) return <PillButton {...next} tint={tint} />;
  return (
    <PillButton
      glyph={videoIcon}
      label={text.watchVideo}
      tint={tint}
      disabled={!track?.artist || !track.title}
      onPress={() => router.navigate({ pathname: '/video', params: { song: track?.rawTitle } })}
    />
  );
}
