import type { ReactNode } from 'react';
import { View } from 'react-native';

// Use: jest.mock('@rnmapbox/maps', () => require('../support/mapbox').library)

let token: string | null = null;
let calls: string[] = [];

/** As on Android, where whatever builds a map crashes until a token is set. */
function buildMapView() {
  if (!token) {
    throw new Error('Using MapView requires providing a valid access token');
  }
}

/**
 * Stands in for @rnmapbox/maps, and draws its pins as a plain list. Fire
 * `didFinishLoadingMap` or `mapLoadingError` on the view with test ID `map`.
 */
export const library = {
  StyleURL: {
    Light: 'mapbox://styles/mapbox/light-v10',
    Dark: 'mapbox://styles/mapbox/dark-v10',
  },

  async setAccessToken(given: string) {
    calls.push(`setAccessToken ${given}`);
    // The native side takes it later, on its UI thread.
    await Promise.resolve();
    token = given;
    return given;
  },

  setTelemetryEnabled(enabled: boolean) {
    buildMapView();
    calls.push(`setTelemetryEnabled ${enabled}`);
  },

  MapView(props: { children: ReactNode }) {
    buildMapView();
    if (calls.at(-1) !== 'MapView') {
      calls.push('MapView');
    }
    return <View testID="map" {...props} />;
  },

  Camera: (props: object) => <View testID="map camera" {...props} />,

  MarkerView: (props: object) => <View testID="map pin" {...props} />,
};

export const mapbox = {
  /** What the app has asked of Mapbox, in order. */
  calls: () => calls,

  reset() {
    token = null;
    calls = [];
  },
};
