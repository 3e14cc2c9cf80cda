import { Screen } from '@/ui/Screen';

export function CircleDetailScreen() {
  return <Screen>{null}</Screen>;
}
