import type { ReactNode } from 'react';
import { LoadError } from '@/components/LoadError';
import { useAppStore } from '@/hooks/appContext';
import { CatalogContext } from '@/hooks/useCatalog';
import { Screen } from '@/ui/Screen';

/** Mounts a screen only while catalog data is Ready, and remounts it for another edition or data version. */
export function CatalogGate({ children }: { children: ReactNode }) {
  const catalog = useAppStore('catalog', state => state.catalog);
  const hasFailed = useAppStore(
    'checklist',
    state => state.status === 'failed',
  );
  const loadChecklist = useAppStore('checklist', state => state.loadChecklist);

  // Without the entries, a screen would show stored memos and purchases as empty, and an edit would replace them.
  if (hasFailed) {
    return (
      <Screen>
        <LoadError onRetry={() => void loadChecklist()} />
      </Screen>
    );
  }
  return (
    catalog && (
      <CatalogContext key={catalog.directory} value={catalog}>
        {children}
      </CatalogContext>
    )
  );
}

export function renderCatalogLayout({ children }: { children: ReactNode }) {
  return <CatalogGate>{children}</CatalogGate>;
}
