import type { Catalog, ItemCatalog } from '@/database/catalog/catalog';
import { openCatalog, openItemCatalog } from '@/database/catalog/openCatalog';
import {
  findInstallation,
  type ArchiveKind,
  type Installation,
} from '@/domain/editions';
import type { DatabaseFactory } from '@/platform/types';
import type { CatalogStore } from '../catalog/store';

/**
 * Returns a function that puts an edition's installed archives into the catalog store and then
 * closes the previous ones. It resolves with the directories that failed to open. Calls must not overlap.
 */
export function createCatalogSwitcher(
  databases: DatabaseFactory,
  catalogStore: CatalogStore,
) {
  let itemsDirectory: string | undefined;

  return async function switchCatalog(
    installations: Installation[],
    editionId: string | null,
  ): Promise<string[]> {
    const previous = catalogStore.getState();
    const unreadableDirectories: string[] = [];
    const getDirectory = (kind: ArchiveKind) =>
      findInstallation(installations, editionId, kind)?.directory;

    async function openArchive<Archive extends Catalog | ItemCatalog>(
      directory: string | undefined,
      open: (databases: DatabaseFactory, directory: string) => Promise<Archive>,
    ): Promise<Archive | null> {
      if (!directory) {
        return null;
      }
      try {
        return await open(databases, directory);
      } catch (error) {
        console.warn(`Opening ${directory} failed`, error);
        unreadableDirectories.push(directory);
        return null;
      }
    }

    const catalog =
      previous.catalog && previous.catalog.directory === getDirectory('data')
        ? previous.catalog
        : await openArchive(getDirectory('data'), openCatalog);
    const nextItemsDirectory = catalog ? getDirectory('items') : undefined;
    const itemCatalog =
      previous.itemCatalog && itemsDirectory === nextItemsDirectory
        ? previous.itemCatalog
        : await openArchive(nextItemsDirectory, openItemCatalog);
    itemsDirectory = nextItemsDirectory;
    const cutsDirectory = (catalog && getDirectory('cuts')) ?? null;
    catalogStore.setState({ catalog, itemCatalog, cutsDirectory });

    for (const archive of [previous.catalog, previous.itemCatalog]) {
      if (archive && archive !== catalog && archive !== itemCatalog) {
        await archive.database
          .close()
          .catch((error: unknown) =>
            console.warn('Closing a replaced database failed', error),
          );
      }
    }
    return unreadableDirectories;
  };
}
