import { Screen } from '@/ui/Screen';

export function ColorLabelsScreen() {
  return <Screen>{null}</Screen>;
}
