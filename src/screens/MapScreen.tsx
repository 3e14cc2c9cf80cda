import { MapSection } from '@/sections/map/MapSection';

export function MapScreen() {
  return <MapSection />;
}
