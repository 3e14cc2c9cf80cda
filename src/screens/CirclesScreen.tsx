import { Screen } from '@/ui/Screen';

export function CirclesScreen() {
  return <Screen>{null}</Screen>;
}
