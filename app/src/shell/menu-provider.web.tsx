import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { BackHandler } from 'react-native';

// The library listens for Android's Back everywhere, and react-native-web logs that as an error.
BackHandler.addEventListener = () => ({ remove: () => undefined });

export function MenuProvider({ children }: PropsWithChildren): ReactNode {
  return <ActionSheetProvider useNativeDriver={false}>{children}</ActionSheetProvider>;
}
