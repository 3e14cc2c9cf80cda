import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteIllustration } from '@/sections/signIn/RouteIllustration';
import { SignInPanel } from '@/sections/signIn/SignInPanel';
import { createThemedStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

export function SignInScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom + spacing.sm, spacing.lg);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View style={styles.illustration}>
          <RouteIllustration />
        </View>
        <SignInPanel />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.lg },
  illustration: { flexGrow: 1, overflow: 'hidden' },
}));
