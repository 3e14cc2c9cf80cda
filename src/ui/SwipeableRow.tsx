import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { GestureTouchable } from './Touchable';

interface Props {
  /** Closes the row when a list recycles it for another item. */
  recyclingKey: number;
  actionLabel: string;
  onAction: () => void;
  children: ReactNode;
}

/** A row that reveals one destructive action when swiped to the left. */
export function SwipeableRow({
  recyclingKey,
  actionLabel,
  onAction,
  children,
}: Props) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The action mounts only while it is revealed, which keeps closed rows cheap and hides it from screen readers.
  const [revealedKey, setRevealedKey] = useState<number | null>(null);
  const wasRecycledOpen = revealedKey !== null && revealedKey !== recyclingKey;

  useEffect(() => {
    if (wasRecycledOpen) {
      // `reset` skips the animation, and only `close` disables the tap gesture that cancels presses in an open row.
      swipeableRef.current?.reset();
      swipeableRef.current?.close();
    }
  }, [wasRecycledOpen]);

  const renderAction = () => (
    <View style={styles.actionFrame}>
      {revealedKey === recyclingKey && (
        <GestureTouchable
          aria-label={actionLabel}
          onPress={() => {
            swipeableRef.current?.close();
            onAction();
          }}
          style={styles.action}
        >
          <Icon name="trash-can-outline" color="onDanger" />
          <Text variant="captionStrong" color="onDanger" style={styles.label}>
            {actionLabel}
          </Text>
        </GestureTouchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setRevealedKey(recyclingKey)}
      onSwipeableClose={() => setRevealedKey(null)}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  actionFrame: { width: 112, backgroundColor: colors.danger },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  label: { textAlign: 'center' },
}));
