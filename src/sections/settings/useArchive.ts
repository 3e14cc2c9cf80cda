import { getArchiveStatus, getJobKey } from '@/domain/downloads';
import {
  findInstallation,
  type ArchiveKind,
  type Edition,
} from '@/domain/editions';
import { useAppStore, useStores } from '@/hooks/appContext';

/** The status and the actions of one of the selected edition's archives. */
export function useArchive(edition: Edition, kind: ArchiveKind) {
  const stores = useStores();
  const job = useAppStore('downloads', state =>
    state.jobs.get(getJobKey(edition.id, kind)),
  );
  const installations = useAppStore('editions', state => state.installations);
  const installation = findInstallation(installations, edition.id, kind);
  const checkUnreadable = (state: { unreadableDirectories: string[] }) =>
    state.unreadableDirectories.includes(installation?.directory ?? '');
  const isUnreadable = useAppStore('editions', checkUnreadable);
  const isBlocked =
    kind !== 'data' && !findInstallation(installations, edition.id, 'data');
  const archive = edition.archives[kind];
  const { startDownload, cancelDownload } = stores.downloads.getState();

  /** A read error can be transient, so the files are downloaded again only if it repeats. */
  async function repairArchive(): Promise<void> {
    await stores.editions.getState().openSelectedEdition();
    if (checkUnreadable(stores.editions.getState())) {
      await startDownload(edition.id, kind);
    }
  }

  return {
    status: getArchiveStatus({
      archive,
      job,
      installation,
      isUnreadable,
      isBlocked,
    }),
    isUsable: installation !== undefined && !isUnreadable,
    start: () =>
      void (isUnreadable ? repairArchive() : startDownload(edition.id, kind)),
    cancel: () => void cancelDownload(edition.id, kind),
  };
}
