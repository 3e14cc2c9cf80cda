import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/appContext';
import { useOpenAccountPage } from '@/hooks/useOpenAccountPage';
import { useSave } from '@/hooks/useSave';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Card, Divider } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Icon } from '@/ui/Icon';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SettingsRow } from './SettingsRow';

export function AccountSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const save = useSave();
  const openAccountPage = useOpenAccountPage();
  const account = useAppStore('session', state => state.account);
  const signOut = useAppStore('session', state => state.signOut);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!account) {
    return null;
  }
  return (
    <Section title={t('settings.account')}>
      <Card>
        <View style={styles.profile}>
          <View style={styles.avatar}>
            <Icon name="account-outline" color="accent" />
          </View>
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {account.displayName}
            </Text>
            <Text
              variant="caption"
              color={account.isPaidMember ? 'muted' : 'danger'}
            >
              {t(
                account.isPaidMember
                  ? 'settings.paidMember'
                  : 'settings.unpaidMember',
              )}
            </Text>
          </View>
        </View>
        <Divider />
        <SettingsRow
          role="link"
          label={t('settings.accountPage')}
          description={t('settings.accountPageHint')}
          icon="open-in-new"
          onPress={openAccountPage}
        />
        <Divider />
        <SettingsRow
          label={t('settings.signOut')}
          icon="logout"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={() => save(signOut)}
        isDestructive
      />
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  avatar: {
    padding: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1 },
}));
