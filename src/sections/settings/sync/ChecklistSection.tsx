import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChecklistScope } from '@/domain/checklist';
import {
  countChanges,
  sumChanges,
  type Snapshot,
} from '@/domain/checklistMerge';
import { useAppStore } from '@/hooks/appContext';
import { formatLastSync } from '@/i18n/syncText';
import { selectEditionPreferences } from '@/stores/preferences/store';
import { spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { ConflictSheet } from './ConflictSheet';
import { OutcomeBanners } from './OutcomeBanners';
import { useSyncStatus } from './useSyncStatus';

const DIRECTIONS = ['import', 'export'] as const;
const ICONS = { import: 'tray-arrow-down', export: 'tray-arrow-up' } as const;

/** Import and export for the selected edition. */
export function ChecklistSection() {
  const scope = useAppStore('checklist', state => state.scope);
  return scope && <SyncControls key={scope.editionId} scope={scope} />;
}

function SyncControls({ scope }: { scope: ChecklistScope }) {
  const { t } = useTranslation();
  const { base, runningDirection, prompt, outcome, hasRemoteChanges } =
    useSyncStatus(scope);
  const syncChecklist = useAppStore('sync', state => state.syncChecklist);
  const lastSyncedAt = useAppStore(
    'preferences',
    state => selectEditionPreferences(state).lastSyncedAt,
  );
  const isHinting = hasRemoteChanges && runningDirection === null;

  return (
    <Section
      title={t('sync.title')}
      accessory={formatLastSync(t, lastSyncedAt)}
    >
      <View style={styles.buttons}>
        {DIRECTIONS.map(direction => (
          <Button
            key={direction}
            label={t(`sync.buttons.${direction}`)}
            icon={ICONS[direction]}
            variant={isHinting && direction === 'import' ? 'soft' : 'outline'}
            isBusy={runningDirection === direction}
            isDisabled={runningDirection !== null}
            onPress={() => void syncChecklist(scope, direction)}
            style={styles.button}
          />
        ))}
      </View>
      {outcome && <OutcomeBanners outcome={outcome} />}
      {isHinting && (
        <Banner icon="cloud-download-outline" message={t('sync.importHint')} />
      )}
      {runningDirection ? (
        <Text variant="caption" color="muted">
          {t(`sync.running.${runningDirection}`)}
        </Text>
      ) : (
        base && <UnexportedCount baseEntries={base.entries} />
      )}
      <ConflictSheet prompt={prompt} />
    </Section>
  );
}

function UnexportedCount({ baseEntries }: { baseEntries: Snapshot }) {
  const { t } = useTranslation();
  const count = useAppStore('checklist', ({ status, entries }) =>
    status === 'ready' ? sumChanges(countChanges(baseEntries, entries)) : null,
  );
  return (
    count !== null && (
      <Text variant="caption" color="muted">
        {count === 0
          ? t('sync.nothingUnexported')
          : t('sync.unexportedCount', { count })}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  // The buttons stack where their labels do not fit side by side.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
