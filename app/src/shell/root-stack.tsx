import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { VideoHost } from '@/features/videos/video-host';
import { useAppTheme } from '@/theme/theme';
import { RecordingQuestion } from '@/views/recordings/recording-question';
import { ToastHost } from './toast-host';

export function RootStack(): ReactNode {
  const { colors, dark } = useAppTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.surface }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <VideoHost>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.surface } }}
        />
      </VideoHost>
      <RecordingQuestion />
      <ToastHost />
    </View>
  );
}
