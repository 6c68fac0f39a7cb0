import clearIcon from '@iconify-icons/ic/outline-delete-sweep';
import historyIcon from '@iconify-icons/ic/round-history';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { heardSongsText } from '@/locales/recent-songs';
import { useText } from '@/locales/use-text';
import { ConfirmDialog } from '@/views/controls/confirm-dialog';
import { EmptyState } from '@/views/controls/empty-state';
import { IconButton } from '@/views/controls/icon-button';
import { Screen } from '@/views/frame/screen';
import { HeardSongRow } from './heard-song-row';

export function HeardSongsScreen(): ReactNode {
  const { heardSongs } = useServices();
  const { songs } = useStore(heardSongs.store);
  const text = useText(heardSongsText);
  const [isAsking, setAsking] = useState(false);
  const clearButton = songs.length > 0 && (
    <IconButton glyph={clearIcon} label={text.clear} onPress={() => setAsking(true)} />
  );

  return (
    <Screen kind="page-with-player" title={text.title} actions={clearButton}>
      <FlashList
        data={songs}
        keyExtractor={({ heardAt, rawTitle }) => `${heardAt} ${rawTitle}`}
        // A new song goes on top, where it has to be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState glyph={historyIcon} text={text.empty} detail={text.emptyHint} />
        }
        renderItem={({ item }) => <HeardSongRow song={item} />}
      />
      {isAsking && (
        <ConfirmDialog
          title={text.clearQuestion}
          message={text.clearWarning}
          confirmLabel={text.clear}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            heardSongs.clear();
          }}
        />
      )}
    </Screen>
  );
}
