import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { IconButton } from './IconButton';

interface Props {
  onBack: () => void;
  title: ReactNode;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The top bar of a pushed screen. */
export function NavigationBar({ onBack, title, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        iconSize={30}
        label={t('common.back')}
        onPress={onBack}
      />
      <View style={styles.title}>{title}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  title: { flex: 1 },
});
