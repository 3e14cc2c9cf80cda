import { Screen } from '@/ui/Screen';

export function SignInScreen() {
  return <Screen>{null}</Screen>;
}
