import type { ReactNode } from 'react';
import { useAppStore } from '@/hooks/appContext';
import { CatalogContext } from '@/hooks/useCatalog';

/** Mounts a screen only while catalog data is Ready, and remounts it for another edition or data version. */
export function CatalogGate({ children }: { children: ReactNode }) {
  const catalog = useAppStore('catalog', state => state.catalog);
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
