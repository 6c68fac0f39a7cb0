import micIcon from '@iconify-icons/ic/round-mic';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useText } from '@/locales/use-text';
import { voiceText } from '@/locales/voice';
import { IconButton } from '@/views/controls/icon-button';

export function VoiceMessageButton(): ReactNode {
  const { title } = useText(voiceText);
  return <IconButton glyph={micIcon} label={title} onPress={() => router.navigate('/voice')} />;
}
