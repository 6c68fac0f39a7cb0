import type { Station } from '@greek-radio/domain/models/station';
import type { ReactNode } from 'react';
import { useAppTheme } from '@/theme/theme';
import { IconButton, type IconButtonProps } from '@/views/controls/icon-button';
import { useFavourite } from './use-favourite';

interface Props extends Pick<IconButtonProps, 'color' | 'background' | 'style'> {
  station: Station;
}

export function FavouriteButton({ station, color, ...look }: Props): ReactNode {
  const { colors } = useAppTheme();
  const { isFavourite, glyph, label, toggle } = useFavourite(station);
  const ownColour = isFavourite ? colors.primary : colors.onSurfaceVariant;
  return (
    <IconButton glyph={glyph} label={label} onPress={toggle} color={color ?? ownColour} {...look} />
  );
}
