import { Screen } from '@/ui/Screen';

export function MapScreen() {
  return <Screen>{null}</Screen>;
}
