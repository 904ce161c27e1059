import { Linking } from 'react-native';
import { mailtoUrl } from '../domain/mailto';

/** Opens the share sheet. Closing it is not an error. */
export async function shareText(text: string): Promise<void> {
  if (!navigator.share) {
    // Many desktop browsers have none. A mail with no recipient comes closest.
    return Linking.openURL(mailtoUrl('', text));
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    if ((error as DOMException).name !== 'AbortError') {
      throw error;
    }
  }
}
