import {
  getPathFromState,
  type LinkingOptions,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import type { StackParams } from './routes';

const prefixes = ['bariatrictracker://'];

/** Before the tabs, links lead nowhere and the last account's address is dropped. */
export const noLinks: LinkingOptions<StackParams> = {
  prefixes,
  getStateFromPath: () => undefined,
  getPathFromState: () => '/',
};

let launchLinkIsSpent = false;

export const links: LinkingOptions<StackParams> = {
  prefixes,
  // Each sign-in mounts the navigator anew, which would follow the link again.
  getInitialURL: async () => {
    const link = launchLinkIsSpent ? null : await Linking.getInitialURL();
    launchLinkIsSpent = true;
    return link;
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Metrics: 'metrics',
          Guide: 'guide',
          Resources: 'resources',
          More: 'more',
        },
      },
      Settings: 'settings',
    },
  },
  // Routes carry days, foods and barcodes, which must stay out of the address bar: a
  // browser keeps that in its history and sends it to the server on a reload.
  getPathFromState: (state, config) =>
    getPathFromState(state, config).split('?')[0],
};
