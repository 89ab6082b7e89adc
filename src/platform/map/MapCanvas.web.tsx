import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type MouseEvent } from 'react';
import { createPortal } from 'react-dom';
import { nearestCopy, wrapLongitude } from '../../../domain/near_me/geo';
import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../../../domain/near_me/viewport';
import { TOUCH_TARGET } from '../../theme';
import { mapColors } from '../../theme/map';
import { Grid, outlinesFor } from './outlines.web';
import { townMarkers } from './townMarkers.web';
import type { MapCanvasProps, MapMarker } from './types';

const RING = { color: mapColors.ring, weight: 1.5, fillColor: mapColors.ringFill, fillOpacity: 1 };

const optionsFor = (moves: boolean): L.MapOptions => ({
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
  zoomSnap: 0,
  zoomAnimation: false,
  fadeAnimation: false,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
  dragging: moves,
  touchZoom: moves,
  scrollWheelZoom: moves,
  doubleClickZoom: moves,
  keyboard: moves,
});

/** Shows a layer until the effect that returns this is cleaned up. */
function show(map: L.Map, layer: L.Layer) {
  layer.addTo(map);
  return () => void layer.remove();
}

/** Leaflet over bundled outlines. It calls no tile service. */
export function MapCanvas(props: MapCanvasProps) {
  const { size, camera, markers, ring, still, townsIn } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const [land] = useState(() => L.layerGroup());
  /** Its longitude runs on past 180°, as Leaflet's does. */
  const [shown, setShown] = useState<Camera>(camera);

  const loaded = useEffectEvent(() => props.onLoad());
  const pressed = useEffectEvent(() => props.onPress?.());
  const moved = useEffectEvent((to: Camera) => {
    setShown(to);
    props.onMove?.({ ...to, lng: wrapLongitude(to.lng) });
  });

  useEffect(() => {
    const made = L.map(container.current!, optionsFor(!still)).addLayer(land);
    made.addLayer(new Grid({ tileSize: 64, pane: 'overlayPane' }));
    made.on('click', () => pressed());
    made.on('moveend', () => moved({ ...made.getCenter(), zoom: made.getZoom() }));
    setMap(made);
    return () => void made.remove();
  }, [land, still]);

  useEffect(() => void map?.setView(camera, camera.zoom, { animate: false }), [map, camera]);
  useEffect(() => void map?.invalidateSize(), [map, size]);

  useEffect(() => {
    if (!map) return;
    let current = true;
    const draw = (outlines: L.Layer[]) => {
      if (!current) return;
      land.clearLayers();
      outlines.forEach((outline) => land.addLayer(outline));
      loaded();
    };
    // A failure shows as it does on a phone: the map never loads.
    outlinesFor(map).then(draw, () => undefined);
    return () => void (current = false);
  }, [land, map, shown]);

  useEffect(() => {
    if (!map || !ring) return;
    const centre = L.latLng(ring.centre.lat, nearestCopy(ring.centre.lng, shown.lng));
    return show(map, L.circle(centre, { ...RING, radius: ring.km * 1000, interactive: false }));
  }, [map, ring, shown.lng]);

  const view = useMemo(() => ({ ...shown, ...size }), [shown, size]);
  const towns = useMemo(() => townsIn(view), [townsIn, view]);
  useEffect(
    () => map && show(map, L.layerGroup(townMarkers(towns, markers, view))),
    [map, markers, towns, view],
  );

  return (
    <>
      <div ref={container} style={{ ...size, background: mapColors.water, zIndex: 0 }} />
      {map &&
        markers.map((marker) => (
          <PictureMarker
            key={marker.id}
            {...marker}
            lng={nearestCopy(marker.lng, shown.lng)}
            map={map}
          />
        ))}
    </>
  );
}

function PictureMarker(props: MapMarker & { map: L.Map }) {
  const { map, lat, lng, layer, label, picture, onPress } = props;
  const [html] = useState(() => document.createElement('div'));
  const interactive = Boolean(onPress);

  useEffect(() => {
    const icon = L.divIcon({ html, className: '', iconSize: [TOUCH_TARGET, TOUCH_TARGET] });
    const options = { icon, interactive, keyboard: false, zIndexOffset: layer * 1000 };
    return show(map, L.marker([lat, lng], options));
  }, [html, interactive, lat, layer, lng, map]);

  function press(event: MouseEvent) {
    // Or the map would take it for a tap on the ground.
    event.stopPropagation();
    onPress?.();
  }

  return createPortal(
    onPress ? (
      <button aria-label={label} onClick={press} style={BARE_BUTTON}>
        {picture}
      </button>
    ) : (
      <div role="img" aria-label={label} style={CENTRED}>
        {picture}
      </div>
    ),
    html,
  );
}

const CENTRED = { display: 'grid', placeContent: 'center', height: TOUCH_TARGET };
const BARE_BUTTON = {
  display: 'block',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};
