import type { PinMapProps, Place } from './pinMapProps';

export function whyNoMap(): string | null {
  return 'The map is drawn only in the phone app, so the browser lists the programs.';
}

/** The browser never contacts Mapbox. */
export function PinMap<Pin extends Place>(_props: PinMapProps<Pin>): null {
  return null;
}
