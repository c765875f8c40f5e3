import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { useScheme } from '@/theme';
import { centerOf, type Bounds, type MapCanvasProps } from './geometry';
import { PinHead } from './PinHead';

const CENTERED = { x: 0.5, y: 0.5 };

const regionOf = (bounds: Bounds): Region => ({
  latitude: centerOf(bounds).lat,
  longitude: centerOf(bounds).lng,
  latitudeDelta: bounds.north - bounds.south,
  longitudeDelta: bounds.east - bounds.west,
});

const boundsOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds => ({
  south: latitude - latitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
});

export function MapCanvas({
  label,
  frame,
  markers,
  onMarkerPress,
  onViewChange,
  onPlace,
  footInset = 0,
}: MapCanvasProps) {
  const map = useRef<MapView>(null);
  const place = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPlace?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  useEffect(() => {
    map.current?.animateToRegion(regionOf(frame));
  }, [frame]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(frame)}
      userInterfaceStyle={useScheme()}
      mapPadding={{ top: 0, left: 0, right: 0, bottom: footInset }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onViewChange?.(boundsOf(region))}
      onPress={place}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={CENTERED}
          draggable={Boolean(onPlace)}
          onDragEnd={place}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <PinHead {...marker} />
        </Marker>
      ))}
    </MapView>
  );
}
