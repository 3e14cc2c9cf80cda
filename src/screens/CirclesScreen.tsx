import { ToastHost } from '@/components/ToastHost';
import { BlockBrowser } from '@/sections/circles/BlockBrowser';
import { Screen } from '@/ui/Screen';

export function CirclesScreen() {
  return (
    <Screen>
      <BlockBrowser />
      <ToastHost />
    </Screen>
  );
}
