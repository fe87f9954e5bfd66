import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { ShareOutcome } from './share-text';

/** Copies the text in a browser that has no share sheet. */
export async function shareText(message: string): Promise<ShareOutcome> {
  if ('share' in navigator) {
    await Share.share({ message }).catch((error: Error) => {
      // Closing the sheet is reported as an error.
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  }
  if (await setStringAsync(message)) return 'copied';
  throw new Error('The clipboard refused the text.');
}
