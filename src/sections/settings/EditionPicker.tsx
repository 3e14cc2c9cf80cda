import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findInstallation, type Edition } from '@/domain/editions';
import { useAppStore } from '@/hooks/appContext';
import { useSave } from '@/hooks/useSave';
import { formatEditionSummary } from '@/i18n/editionText';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { OptionSheet } from '@/ui/OptionSheet';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function EditionPicker({ edition }: { edition: Edition | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const save = useSave();
  const [isOpen, setIsOpen] = useState(false);
  const editions = useAppStore('editions', state => state.editions);
  const installations = useAppStore('editions', state => state.installations);
  const selectEdition = useAppStore('editions', state => state.selectEdition);
  const title = edition?.title ?? t('settings.chooseEdition');

  const options = editions.map(candidate => {
    const summary = formatEditionSummary(t, candidate);
    return {
      value: candidate.id,
      label: candidate.title,
      description: findInstallation(installations, candidate.id, 'data')
        ? `${summary} · ${t('settings.editionDownloaded')}`
        : summary,
    };
  });

  return (
    <>
      <Touchable
        aria-label={`${t('settings.edition')}: ${title}`}
        onPress={() => setIsOpen(true)}
        style={styles.card}
      >
        <View style={styles.texts}>
          <Text variant="caption" color="muted">
            {t('settings.edition')}
          </Text>
          <Text variant="section">{title}</Text>
          {edition && (
            <Text variant="caption" color="muted">
              {formatEditionSummary(t, edition)}
            </Text>
          )}
        </View>
        <Icon name="unfold-more-horizontal" />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.chooseEdition')}
        options={options}
        value={edition?.id ?? ''}
        onChange={editionId => save(() => selectEdition(editionId))}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
