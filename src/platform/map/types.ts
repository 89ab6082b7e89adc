import type { ReactElement } from 'react';
import type { LatLng } from '../../../domain/near_me/geo';
import type { TownLabel } from '../../../domain/near_me/townLabels';
import type { Camera, Size, Viewport } from '../../../domain/near_me/viewport';

export interface MapMarker extends LatLng {
  /** A phone draws `picture` once, so a marker that looks different needs another id. */
  id: string;
  label: string;
  picture: ReactElement;
  /** Higher layers cover lower ones. */
  layer: number;
  onPress?(): void;
}

export interface MapCanvasProps {
  size: Size;
  /** The map goes there whenever this is a new object. */
  camera: Camera;
  markers: MapMarker[];
  ring?: { centre: LatLng; km: number };
  /** A picture that takes no gestures. */
  still?: boolean;
  /** Only the preview asks: Google's map has its own labels. */
  townsIn(view: Viewport): TownLabel[];
  /** The ground is drawn. Neither map reports a failure, so the caller keeps the time. */
  onLoad(): void;
  onMove?(camera: Camera): void;
  onPress?(): void;
}
