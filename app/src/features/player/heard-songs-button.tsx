import historyIcon from '@iconify-icons/ic/round-history';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { heardSongsText } from '@/locales/recent-songs';
import { useText } from '@/locales/use-text';
import { IconButton } from '@/views/controls/icon-button';

export function HeardSongsButton(): ReactNode {
  const { title } = useText(heardSongsText);
  return (
    <IconButton
      glyph={historyIcon}
      label={title}
      onPress={() => router.navigate('/recent-songs')}
    />
  );
}
