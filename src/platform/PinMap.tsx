import type * as Mapbox from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { buildSettings } from './buildSettings';
import type { PinMapProps, Place } from './pinMapProps';

const TILE_WAIT_MS = 8000;

/** Why `PinMap` must not be drawn here, or null when it may be. */
export function whyNoMap(): string | null {
  // Without a token, Android crashes on nearly any call to Mapbox.
  return buildSettings.mapboxToken === ''
    ? 'This version of the app has no map, so the programs are listed.'
    : null;
}

/** Importing it reaches for its native modules, so that waits for a map. */
function mapbox(): typeof Mapbox {
  return require('@rnmapbox/maps');
}

async function startMapbox(): Promise<void> {
  await mapbox().setAccessToken(buildSettings.mapboxToken);
  // On Android this builds a map view, which needs the token to be in place.
  mapbox().setTelemetryEnabled(false);
}

function boundsOf(pins: readonly Place[]): Mapbox.CameraBounds {
  const lats = pins.map(pin => pin.lat);
  const lngs = pins.map(pin => pin.lng);
  return {
    ne: [Math.max(...lngs), Math.max(...lats)],
    sw: [Math.min(...lngs), Math.min(...lats)],
  };
}

export function PinMap<Pin extends Place>({
  pins,
  renderPin,
  margin,
  dark,
  onFailure,
}: PinMapProps<Pin>): ReactElement | null {
  const [started, setStarted] = useState(false);
  const [loaded, setLoaded] = useState(false);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    startMapbox().then(
      () => setStarted(true),
      () => fail(),
    );
  }, []);

  useEffect(() => {
    const timer = loaded ? undefined : setTimeout(() => fail(), TILE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [loaded]);

  if (!started) {
    return null;
  }
  const { Camera, MapView, MarkerView, StyleURL } = mapbox();
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={dark ? StyleURL.Dark : StyleURL.Light}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onDidFinishLoadingMap={() => setLoaded(true)}
      // It also fires for a single tile, long after the map has loaded.
      onMapLoadingError={loaded ? undefined : onFailure}
    >
      <Camera
        defaultSettings={{
          bounds: boundsOf(pins),
          padding: {
            paddingTop: margin,
            paddingRight: margin,
            paddingBottom: margin,
            paddingLeft: margin,
          },
        }}
      />
      {pins.map(pin => (
        // Mapbox otherwise hides one of two pins that touch.
        <MarkerView key={pin.id} coordinate={[pin.lng, pin.lat]} allowOverlap>
          {renderPin(pin)}
        </MarkerView>
      ))}
    </MapView>
  );
}
