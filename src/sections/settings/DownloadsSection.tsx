import { useFocusEffect } from '@react-navigation/native';
import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ARCHIVE_KINDS,
  findInstallation,
  type ArchiveKind,
  type Edition,
} from '@/domain/editions';
import { useAppStore, useServices, useStores } from '@/hooks/appContext';
import { useSave } from '@/hooks/useSave';
import { formatBytes } from '@/i18n/editionText';
import { Card, Divider } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { DownloadRow } from './DownloadRow';

export function DownloadsSection({ edition }: { edition: Edition }) {
  const { t } = useTranslation();
  const save = useSave();
  const { deleteArchive } = useStores().downloads.getState();
  const [deletedKind, setDeletedKind] = useState<ArchiveKind | null>(null);
  const hasData = useAppStore('editions', state =>
    Boolean(findInstallation(state.installations, edition.id, 'data')),
  );
  const { freeBytes, measureFreeBytes } = useFreeBytes();
  const sheetKind = deletedKind ?? 'data';

  return (
    <Section
      title={t('downloads.title')}
      accessory={
        freeBytes !== null &&
        t('downloads.freeSpace', { size: formatBytes(freeBytes) })
      }
    >
      <Card>
        {ARCHIVE_KINDS.map((kind, index) => (
          <Fragment key={kind}>
            {index > 0 && <Divider />}
            <DownloadRow
              edition={edition}
              kind={kind}
              onDelete={() => setDeletedKind(kind)}
            />
          </Fragment>
        ))}
      </Card>
      {!hasData && (
        <Text variant="caption" color="muted">
          {t('downloads.firstRunHint')}
        </Text>
      )}
      <ConfirmSheet
        isOpen={deletedKind !== null}
        onClose={() => setDeletedKind(null)}
        title={t(`downloads.deleteTitles.${sheetKind}`)}
        message={t(`downloads.deleteMessages.${sheetKind}`)}
        confirmLabel={t('common.delete')}
        onConfirm={() =>
          save(() =>
            deleteArchive(edition.id, sheetKind).then(measureFreeBytes),
          )
        }
        isDestructive
      />
    </Section>
  );
}

/** Measures the free space when the screen gains focus and whenever a job changes state. */
function useFreeBytes() {
  const { fileSystem } = useServices().adapters;
  const { downloads } = useStores();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  const measureFreeBytes = useCallback(() => {
    fileSystem
      .getFreeBytes()
      .then(setFreeBytes, (error: unknown) =>
        console.warn('Measuring the free space failed', error),
      );
  }, [fileSystem]);

  useFocusEffect(
    useCallback(() => {
      measureFreeBytes();
      return downloads.subscribe(({ jobs }, previous) => {
        const hasChanged = [...previous.jobs].some(
          ([jobKey, job]) => jobs.get(jobKey)?.state !== job.state,
        );
        if (hasChanged) {
          measureFreeBytes();
        }
      });
    }, [downloads, measureFreeBytes]),
  );
  return { freeBytes, measureFreeBytes };
}
