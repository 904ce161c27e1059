import type { ReactElement } from 'react';

export interface Place {
  id: string;
  lat: number;
  lng: number;
}

export interface PinMapProps<Pin extends Place> {
  /** The map opens on an area that holds them all. */
  pins: readonly Pin[];
  renderPin(pin: Pin): ReactElement;
  /** The room to leave between the outermost pins and the map's edge. */
  margin: number;
  dark: boolean;
  /** The map couldn't be drawn, or took too long. May be called again. */
  onFailure(): void;
}
