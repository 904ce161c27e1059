import { Linking } from 'react-native';

/** Stands in for the phone's mail app, behind the preset's mock of Linking. */
export const mailComposer = {
  reset({ installed = true } = {}) {
    jest
      .mocked(Linking.canOpenURL)
      .mockReset()
      // The manifest and the plist declare no other scheme.
      .mockImplementation(async url => installed && url.startsWith('mailto:'));
    jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  },

  failNext() {
    jest
      .mocked(Linking.openURL)
      .mockRejectedValueOnce(new Error('mail is busy'));
  },

  /** Each draft that was opened: its recipient and its fields. */
  drafts: () =>
    jest.mocked(Linking.openURL).mock.calls.map(([url]) => {
      const { pathname, searchParams } = new URL(url);
      return { to: pathname, ...Object.fromEntries(searchParams) };
    }),
};
