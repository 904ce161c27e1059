import Share from 'react-native-share';

/** Opens the share sheet. Closing it is not an error. */
export async function shareText(message: string): Promise<void> {
  await Share.open({ message, failOnCancel: false });
}
