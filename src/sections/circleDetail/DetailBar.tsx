import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { CircleReference } from '@/domain/checklist';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCircle } from '@/i18n/catalogText';
import { durations } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { NavigationBar } from '@/ui/NavigationBar';
import { Text } from '@/ui/Text';

interface Props {
  reference: CircleReference;
  circleIds: number[];
  isTitleVisible: boolean;
  onStep: (circleId: number) => void;
}

export function DetailBar({
  reference,
  circleIds,
  isTitleVisible,
  onStep,
}: Props) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const index = circleIds.indexOf(reference.circleId);
  const steps = [
    {
      icon: 'chevron-up',
      label: t('detail.previous'),
      id: circleIds[index - 1],
    },
    { icon: 'chevron-down', label: t('detail.next'), id: circleIds[index + 1] },
  ] as const;
  return (
    <NavigationBar
      onBack={goBack}
      title={
        isTitleVisible && (
          <Animated.View entering={FadeIn.duration(durations.short)}>
            <Text variant="code" numberOfLines={1}>
              {formatCircle(t, reference.circle)}
            </Text>
          </Animated.View>
        )
      }
    >
      {circleIds.length > 1 &&
        steps.map(({ icon, label, id }) => (
          <IconButton
            key={icon}
            icon={icon}
            iconSize={28}
            label={label}
            isDisabled={id === undefined}
            onPress={() => id !== undefined && onStep(id)}
          />
        ))}
    </NavigationBar>
  );
}
