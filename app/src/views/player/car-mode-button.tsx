import carIcon from '@iconify-icons/ic/outline-directions-car';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { IconButton } from '@/views/controls/icon-button';

export function CarModeButton(): ReactNode {
  const { carMode } = useText(commonText);
  return <IconButton glyph={carIcon} label={carMode} onPress={() => router.navigate('/car')} />;
}
