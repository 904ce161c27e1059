import { Linking } from 'react-native';
import { mailtoUrl } from '../domain/mailto';
import { buildSettings } from './buildSettings';
import { shareText } from './shareText';

/** Hands the text to another app, which never says whether it went further. */
export async function handOverFeedback(text: string): Promise<void> {
  const { feedbackEmail } = buildSettings;
  const draft = mailtoUrl(feedbackEmail, text);
  if (feedbackEmail !== '' && (await Linking.canOpenURL(draft))) {
    await Linking.openURL(draft);
  } else {
    await shareText(text);
  }
}
