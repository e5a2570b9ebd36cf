import { Share } from 'react-native';

export const canShare = true;

/** Android drops `url`, so the link travels in the message. */
export async function shareLink(message: string, url: string): Promise<void> {
  await Share.share({ message: `${message} ${url}` });
}
