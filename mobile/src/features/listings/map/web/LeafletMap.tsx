import 'leaflet/dist/leaflet.css';
import './leaflet-look.css';
import * as L from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState, type CSSProperties } from 'react';
import { createPortal } from 'react-dom';
import { usePalette } from '@/theme';
import type { MapCanvasProps, MapMarker } from '../geometry';
import { PinHead } from '../PinHead';
import { outlines, townNames } from './backdrop';

type Handlers = Pick<MapCanvasProps, 'onMarkerPress' | 'onPlace'>;

function Pin({ map, marker, onMarkerPress, onPlace }: { map: L.Map; marker: MapMarker } & Handlers) {
  const { id, lat, lng, label } = marker;
  const [head] = useState(() => document.createElement('div'));
  const draggable = Boolean(onPlace);
  const press = useEffectEvent(() => onMarkerPress?.(id));
  const drop = useEffectEvent(({ lat, lng }: L.LatLng) => onPlace?.({ lat, lng }));

  useEffect(() => {
    const pin = L.marker([lat, lng], {
      draggable,
      icon: L.divIcon({ html: head, className: '', iconSize: [44, 44] }),
    });
    pin.on('click keypress', () => press()).on('dragend', () => drop(pin.getLatLng()));
    const element = pin.addTo(map).getElement() as HTMLElement;
    element.ariaLabel = label;
    Object.assign(element.dataset, { lat, lng });
    return () => void pin.remove();
  }, [map, head, lat, lng, label, draggable]);

  return createPortal(<PinHead {...marker} />, head);
}

/** Leaflet over bundled outlines and town names. It asks no tile service for anything. */
export default function LeafletMap({
  label,
  frame,
  markers,
  onViewChange,
  footInset = 0,
  ...handlers
}: MapCanvasProps) {
  const palette = usePalette();
  const [map, setMap] = useState<L.Map>();

  const attach = useCallback((element: HTMLDivElement) => {
    const created = L.map(element, {
      // Leaflet draws no marker until it has a view. The frame replaces this one at once.
      center: [0, 0],
      zoom: 10,
      preferCanvas: true,
      minZoom: 3,
      maxZoom: 18,
      zoomSnap: 0.25,
      zoomControl: false,
      // A zoom's animation outlives a map that is removed during it, and then throws.
      zoomAnimation: false,
      trackResize: false,
    });
    created.attributionControl.setPrefix(false).addAttribution('US Census Bureau, GeoNames');
    created
      .addControl(L.control.zoom({ position: 'bottomright' }))
      .addControl(L.control.scale({ metric: false }));
    // A hidden tab has no size, and must keep its view for when it returns.
    const resizes = new ResizeObserver(() => element.clientHeight > 0 && created.invalidateSize());
    resizes.observe(element);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  const report = useEffectEvent((view: L.LatLngBounds) =>
    onViewChange?.({
      south: view.getSouth(),
      west: view.getWest(),
      north: view.getNorth(),
      east: view.getEast(),
    }),
  );
  const place = useEffectEvent(({ lat, lng }: L.LatLng) => handlers.onPlace?.({ lat, lng }));

  useEffect(() => {
    if (!map) return;
    let names: L.Layer | undefined;
    map.on('click', ({ latlng }) => place(latlng));
    map.on('moveend', () => {
      names?.remove();
      names = townNames(map).addTo(map);
      report(map.getBounds());
    });
  }, [map]);

  useEffect(() => {
    const { south, west, north, east } = frame;
    map?.fitBounds(L.latLngBounds([south, west], [north, east]), {
      paddingBottomRight: [0, footInset],
      animate: false,
    });
  }, [map, frame, footInset]);

  useEffect(() => {
    const layer = map && outlines(palette).addTo(map);
    return () => void layer?.remove();
  }, [map, palette]);

  return (
    <>
      <div
        ref={attach}
        role="region"
        aria-label={label}
        className="outline-map"
        style={{ '--foot-inset': `${footInset}px` } as CSSProperties}
      />
      {map && markers.map((marker) => <Pin key={marker.id} map={map} marker={marker} {...handlers} />)}
    </>
  );
}
