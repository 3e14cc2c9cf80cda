import { CircleSearch } from '@/sections/search/CircleSearch';
import { Screen } from '@/ui/Screen';

export function SearchScreen() {
  return (
    <Screen>
      <CircleSearch />
    </Screen>
  );
}
