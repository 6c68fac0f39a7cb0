import { Share } from 'react-native';

/** Opens the system's share sheet. Rejects if it can't; closing it is no failure. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
