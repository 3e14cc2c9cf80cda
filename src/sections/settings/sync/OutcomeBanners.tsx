import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { sumChanges, type ChangeCounts } from '@/domain/checklistMerge';
import { MAX_EXPORTED_ENTRY_COUNT } from '@/domain/mergeBase';
import type { SyncFailure, SyncOutcome } from '@/stores/sync/types';
import { Banner } from '@/ui/Banner';
import { useVoiceOverAnnouncement } from '@/ui/useVoiceOverAnnouncement';

export function OutcomeBanners({ outcome }: { outcome: SyncOutcome }) {
  const { t } = useTranslation();
  const { failure, wasRolledBack } = outcome;
  const summary = formatSummary(t, outcome);
  useVoiceOverAnnouncement(summary);
  return (
    <>
      {failure && (
        <Banner
          isError
          icon={failure === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
          message={formatFailure(t, failure)}
        />
      )}
      {summary !== '' && (
        <Banner icon="check-circle-outline" message={summary} />
      )}
      {wasRolledBack && (
        <Banner icon="history" message={t('sync.rolledBack')} />
      )}
    </>
  );
}

/** An export mentions its merge only when that changed this phone's checklist. */
function formatSummary(
  t: TFunction,
  { direction, imported, exported }: SyncOutcome,
): string {
  const formatLine = (key: 'imported' | 'exported', counts: ChangeCounts) =>
    sumChanges(counts) === 0
      ? t(`sync.${key}Nothing`)
      : t(`sync.${key}`, { changes: t('sync.changes', { ...counts }) });

  const lines = [];
  if (imported && (direction === 'import' || sumChanges(imported) > 0)) {
    lines.push(formatLine('imported', imported));
  }
  if (exported) {
    lines.push(formatLine('exported', exported));
  }
  return lines.join('\n');
}

function formatFailure(t: TFunction, failure: SyncFailure): string {
  switch (failure) {
    case 'unsavedMemo':
      return t('sync.failures.unsavedMemo');
    case 'tooManyEntries':
      return t('sync.failures.tooManyEntries', {
        limit: MAX_EXPORTED_ENTRY_COUNT,
      });
    default:
      return t(`failures.${failure}`);
  }
}
