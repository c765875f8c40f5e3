import { lazy, Suspense } from 'react';
import type { MapCanvasProps } from './geometry';

// The outlines and town names are large, so they load with the first map.
const LeafletMap = lazy(() => import('./web/LeafletMap'));

export const MapCanvas = (props: MapCanvasProps) => (
  <Suspense>
    <LeafletMap {...props} />
  </Suspense>
);
