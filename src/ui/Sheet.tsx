import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/theme/theme';
import { durations, radius, spacing } from '@/theme/tokens';
import { SheetBackdrop } from './SheetBackdrop';
import { useSheetRegistration } from './SheetProvider';
import { Text } from './Text';

const ANIMATION = { duration: durations.long };

// bottom-sheet takes its backdrop and footer as components, which remount unless they are stable ones.
const PartsContext = createContext<Pick<Props, 'footer' | 'onClose'> | null>(
  null,
);

interface Props {
  isOpen: boolean;
  /** Called for a drag down, a tap on the backdrop and Android's back button. */
  onClose: () => void;
  title: string;
  /** Leaves `title` to screen readers, for content that has its own heading. */
  isTitleHidden?: boolean;
  /** For a long list: `children` is one of bottom-sheet's scrollables, and shows its own heading. */
  hasScrollableChild?: boolean;
  /** Stays at the bottom of the sheet, and covers the end of `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet that fits its content and scrolls when the content is taller than the screen. */
export function Sheet(props: Props) {
  // The props of the last open render keep the content in place while the sheet slides out.
  const [openProps, setOpenProps] = useState<Props | null>(null);
  if (props.isOpen && props !== openProps) {
    setOpenProps(props);
  }
  useSheetRegistration(props.isOpen);
  // The portal host renders an array, so without a key one sheet would inherit another's position.
  const key = useId();

  // The screen's keyboard would cover the sheet, and the sheet's keyboard would outlast it.
  useEffect(() => {
    if (props.isOpen) {
      Keyboard.dismiss();
      return () => Keyboard.dismiss();
    }
  }, [props.isOpen]);

  useEffect(() => {
    if (props.isOpen) {
      return;
    }
    const timer = setTimeout(() => setOpenProps(null), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [props.isOpen]);

  return (
    openProps && (
      <Portal>
        <MountedSheet key={key} {...openProps} isOpen={props.isOpen} />
      </Portal>
    )
  );
}

function MountedSheet({
  isOpen,
  onClose,
  title,
  isTitleHidden,
  hasScrollableChild,
  footer,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  // Neither phone platform announces role="dialog".
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen, onClose]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <PartsContext value={{ footer, onClose }}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={footer ? Footer : undefined}
          enablePanDownToClose
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          onClose={isOpen ? onClose : undefined}
          topInset={insets.top + spacing.sm}
        >
          {hasScrollableChild ? (
            children
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[
                  styles.content,
                  { paddingBottom: insets.bottom + spacing.lg },
                ]}
              >
                {!isTitleHidden && (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                )}
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </PartsContext>
    </View>
  );
}

function Backdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const parts = useContext(PartsContext);
  return (
    parts && (
      <SheetBackdrop animatedIndex={animatedIndex} onPress={parts.onClose} />
    )
  );
}

function Footer(props: BottomSheetFooterProps) {
  const footer = useContext(PartsContext)?.footer;
  return <BottomSheetFooter {...props}>{footer}</BottomSheetFooter>;
}

function Background() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(colors => ({
  closing: { pointerEvents: 'none' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
