import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { VenueBlock } from '@/domain/venue';
import { createThemedStyles } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { BlockSelectionProps } from './types';
import { useCheckedCounts } from './useCheckedCounts';

const BUTTON_PITCH = sizes.touchTarget + spacing.sm;

/** The blocks of the selected day and district. A dot marks those that hold checked circles. */
export function BlockStrip({ blocks, block, onSelect }: BlockSelectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const checkedCounts = useCheckedCounts();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const districtBlocks = blocks.filter(
    other => other.day === block.day && other.district === block.district,
  );
  const selectedCenter =
    spacing.lg +
    districtBlocks.indexOf(block) * BUTTON_PITCH +
    sizes.touchTarget / 2;

  const centerSelection = useCallback(
    (animated: boolean) =>
      scrollRef.current?.scrollTo({
        x: Math.max(0, selectedCenter - width / 2),
        animated,
      }),
    [selectedCenter, width],
  );
  useEffect(() => {
    centerSelection(!isMotionReduced);
  }, [centerSelection, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={t('circles.blocks')}
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => centerSelection(false)}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {districtBlocks.map(other => (
        <BlockButton
          key={other.id}
          block={other}
          isSelected={other === block}
          checkedCount={checkedCounts.get(other.id) ?? 0}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

interface ButtonProps {
  block: VenueBlock;
  isSelected: boolean;
  checkedCount: number;
  onSelect: (block: VenueBlock) => void;
}

const BlockButton = memo(function BlockButton({
  block,
  isSelected,
  checkedCount,
  onSelect,
}: ButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('circles.blockTitle', { code: block.code });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        checkedCount > 0
          ? `${title}, ${t('circles.checkedCount', { count: checkedCount })}`
          : title
      }
      onPress={() => onSelect(block)}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <Text variant="figure" color={isSelected ? 'background' : 'text'}>
        {block.code}
      </Text>
      {checkedCount > 0 && (
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  selectedButton: { backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 7,
    height: 7,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  selectedDot: { backgroundColor: colors.inverseAccent },
}));
