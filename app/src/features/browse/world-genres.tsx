import { WORLD_GENRES, type Genre } from '@greek-radio/domain/names/genres';
import openIcon from '@iconify-icons/ic/round-chevron-right';
import religiousIcon from '@iconify-icons/ic/round-church';
import talkIcon from '@iconify-icons/ic/round-forum';
import musicIcon from '@iconify-icons/ic/round-music-note';
import newsIcon from '@iconify-icons/ic/round-newspaper';
import sportsIcon from '@iconify-icons/ic/round-sports-soccer';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useLanguage } from '@/locales/use-text';
import { SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/sizes';
import { Icon, type Glyph } from '@/views/controls/icon';

const SPOKEN_GENRE_ICONS: Record<string, Glyph> = {
  news: newsIcon,
  sports: sportsIcon,
  talk: talkIcon,
  religious: religiousIcon,
};

export function WorldGenres({ onOpen }: { onOpen(genre: Genre): void }): ReactNode {
  const language = useLanguage();
  return (
    <ScrollView contentContainerStyle={styles.genres}>
      {WORLD_GENRES.map((genre) => (
        <Pressable
          key={genre.id}
          role="button"
          onPress={() => onOpen(genre)}
          style={({ pressed }) => [styles.genre, pressed && styles.pressed]}
        >
          <Icon glyph={SPOKEN_GENRE_ICONS[genre.id] ?? musicIcon} />
          <Text variant="bodyLarge" style={styles.name}>
            {genre[language]}
          </Text>
          <Icon glyph={openIcon} size={20} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  genres: { paddingVertical: 8 },
  genre: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  pressed: { opacity: 0.6 },
  name: { flex: 1 },
});
