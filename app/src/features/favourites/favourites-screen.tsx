import heartIcon from '@iconify-icons/ic/round-favorite-border';
import type { ReactNode } from 'react';
import { homeText } from '@/locales/home';
import { useText } from '@/locales/use-text';
import { EmptyState, LoadingState } from '@/views/controls/empty-state';
import { Screen } from '@/views/frame/screen';
import { useFavouriteList } from '@/views/stations/use-favourite-list';
import { MovableRows } from './movable-rows';

export function FavouritesScreen(): ReactNode {
  const { list, whyEmpty } = useFavouriteList();
  const placeholder = whyEmpty ? (
    <EmptyState glyph={heartIcon} text={whyEmpty} />
  ) : (
    <LoadingState />
  );
  return (
    <Screen kind="page-with-player" title={useText(homeText).favourites}>
      {list.stations.length > 0 ? <MovableRows list={list} /> : placeholder}
    </Screen>
  );
}
