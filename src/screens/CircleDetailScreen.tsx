import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RootStackParamList } from '@/navigation/routes';
import { CircleDetail } from '@/sections/circleDetail/CircleDetail';
import { Screen } from '@/ui/Screen';

type Props = NativeStackScreenProps<RootStackParamList, 'CircleDetail'>;

export function CircleDetailScreen({ route, navigation }: Props) {
  return (
    <Screen>
      <CircleDetail
        {...route.params}
        onStep={circleId => navigation.setParams({ circleId })}
      />
    </Screen>
  );
}
