import { Share } from 'react-native';

export type ShareOutcome = 'shared' | 'copied';

/** Opens the system's share sheet. Rejects if it cannot be shown. */
export async function shareText(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'shared';
}
