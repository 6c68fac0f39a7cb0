import { Platform } from 'react-native';

export function describePlatform(): string {
  if (Platform.OS !== 'android') return `iOS ${Platform.Version}`;
  // Makers differ in how soon they end an app in the background.
  const { Release, Manufacturer, Model } = Platform.constants;
  return `Android ${Release}, ${Manufacturer} ${Model}`;
}
