import { Screen } from '@/ui/Screen';

export function ChecklistScreen() {
  return <Screen>{null}</Screen>;
}
