import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { LatLng } from '../../../domain/near_me/geo';
import { cameraOfSpan, MAX_ZOOM, MIN_ZOOM, type Camera } from '../../../domain/near_me/viewport';
import { mapColors } from '../../theme/map';
import { darkStyle } from './darkStyle';
import type { MapCanvasProps, MapMarker } from './types';

const MIDDLE = { x: 0.5, y: 0.5 };
const GLIDE = { duration: 300 };

const coordinateOf = ({ lat, lng }: LatLng) => ({ latitude: lat, longitude: lng });
const googleCamera = (camera: Camera) => ({
  center: coordinateOf(camera),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

/** Mount it only where `hasMapKey()`. */
export function MapCanvas(props: MapCanvasProps) {
  const { size, camera, markers, ring, still = false, onLoad, onMove, onPress } = props;
  const map = useRef<MapView>(null);
  const [firstCamera] = useState(camera);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready && camera !== firstCamera) map.current?.animateCamera(googleCamera(camera), GLIDE);
  }, [camera, firstCamera, ready]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={size}
      customMapStyle={darkStyle}
      initialCamera={googleCamera(firstCamera)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      // The toolbar offers directions.
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={() => onLoad()}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
      onRegionChangeComplete={(region) => {
        const middle = { lat: region.latitude, lng: region.longitude };
        const span = { lat: region.latitudeDelta, lng: region.longitudeDelta };
        // A map that is not laid out yet reports an empty region.
        if (span.lat > 0) onMove?.(cameraOfSpan(middle, span, size.width));
      }}
    >
      {ring && (
        <Circle
          center={coordinateOf(ring.centre)}
          radius={ring.km * 1000}
          strokeWidth={1.5}
          strokeColor={mapColors.ring}
          fillColor={mapColors.ringFill}
        />
      )}
      {markers.map((marker) => (
        <PictureMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}

function PictureMarker({ label, picture, layer, onPress, ...at }: MapMarker) {
  const marker = useRef<ComponentRef<typeof Marker>>(null);
  return (
    <Marker
      ref={marker}
      coordinate={coordinateOf(at)}
      anchor={MIDDLE}
      zIndex={layer}
      accessibilityLabel={label}
      // Tracking would draw every marker on every frame. Once, after layout, is enough.
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View
        collapsable={false}
        onLayout={() => requestAnimationFrame(() => marker.current?.redraw())}
      >
        {picture}
      </View>
    </Marker>
  );
}
