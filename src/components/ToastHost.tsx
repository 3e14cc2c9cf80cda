import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAppStore } from '@/hooks/appContext';
import { spacing } from '@/theme/tokens';
import { Toast } from '@/ui/Toast';

/**
 * Shows the app's one toast at the bottom of the parent view while this screen has focus.
 * Each screen places it above its own footer, so that a toast never covers a control.
 */
export function ToastHost({ bottomOffset = 0 }: { bottomOffset?: number }) {
  const isFocused = useIsFocused();
  const toast = useAppStore('toast', state => state.toast);
  const hideToast = useAppStore('toast', state => state.hideToast);
  const isUndoCancelled = useAppStore(
    'checklist',
    ({ undos }) =>
      toast?.undoCircleId !== undefined && !undos.has(toast.undoCircleId),
  );
  const visibleToast = isFocused && !isUndoCancelled ? toast : null;

  useEffect(() => {
    if (visibleToast) {
      AccessibilityInfo.announceForAccessibility(visibleToast.message);
    }
  }, [visibleToast]);

  if (!visibleToast) {
    return null;
  }
  const { message, action } = visibleToast;
  return (
    <View style={[styles.host, { bottom: bottomOffset + spacing.sm }]}>
      <Toast
        message={message}
        action={
          action && {
            label: action.label,
            onPress: () => {
              hideToast();
              action.onPress();
            },
          }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', right: spacing.md, left: spacing.md },
});
