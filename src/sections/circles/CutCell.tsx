import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { CircleCut } from '@/components/CircleCut';
import { formatSpace, type CircleSummary } from '@/domain/catalog';
import { createReference } from '@/domain/checklist';
import { useAppStore } from '@/hooks/appContext';
import { useCircleActions } from '@/hooks/useCircleActions';
import { useColorLabel } from '@/hooks/useColorLabel';
import { useEntry } from '@/hooks/useEntry';
import { formatCircle } from '@/i18n/catalogText';
import { spacing } from '@/theme/tokens';
import { Text } from '@/ui/Text';
import { GestureTouchable } from '@/ui/Touchable';
import type { PageStep } from './types';

interface Props {
  circle: CircleSummary;
  width: number;
  onOpen: (circleId: number) => void;
  /** The screen reader's alternative to a swipe. */
  onStep: (step: PageStep) => void;
}

export const CutCell = memo(function CutCell({
  circle,
  width,
  onOpen,
  onStep,
}: Props) {
  const { t } = useTranslation();
  const actions = useCircleActions();
  const getColorLabel = useColorLabel();
  const hasCuts = useAppStore('catalog', state => state.cutsDirectory !== null);
  const entry = useEntry(circle.id);
  const colorIndex = entry?.colorIndex ?? null;
  const isVisited = entry?.visited ?? false;
  const labelParts = [
    formatCircle(t, circle),
    colorIndex && getColorLabel(colorIndex),
    isVisited && t('catalog.visited'),
  ];
  const openPicker = () => actions.openColorPicker(createReference(circle));

  function handleAccessibilityAction(event: AccessibilityActionEvent) {
    const { actionName } = event.nativeEvent;
    if (actionName === 'longpress') {
      openPicker();
    } else {
      onStep(actionName === 'nextBlock' ? 1 : -1);
    }
  }

  return (
    <GestureTouchable
      testID="cut-cell"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[
        { name: 'longpress', label: t('catalog.chooseColor') },
        { name: 'nextBlock', label: t('circles.nextBlock') },
        { name: 'previousBlock', label: t('circles.previousBlock') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={() => onOpen(circle.id)}
      onLongPress={openPicker}
      style={styles.cell}
    >
      <CircleCut
        circle={circle}
        width={width}
        colorIndex={colorIndex}
        isDimmed={isVisited}
        hasTick={isVisited}
      />
      {/* A grid of placeholders shows the space numbers already. */}
      {hasCuts && <Text variant="smallCode">{formatSpace(circle)}</Text>}
    </GestureTouchable>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: 2, paddingBottom: spacing.sm },
});
