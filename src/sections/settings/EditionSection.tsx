import { UntestedFormatBanner } from '@/components/UntestedFormatBanner';
import { useAppStore } from '@/hooks/appContext';
import { DownloadsSection } from './DownloadsSection';
import { EditionListPlaceholder } from './EditionListPlaceholder';
import { EditionPicker } from './EditionPicker';

/** The selected edition and its downloads. */
export function EditionSection() {
  const editions = useAppStore('editions', state => state.editions);
  const selectedId = useAppStore(
    'preferences',
    state => state.values.selectedEditionId,
  );
  if (editions.length === 0) {
    return <EditionListPlaceholder />;
  }
  const edition = editions.find(({ id }) => id === selectedId);
  return (
    <>
      <EditionPicker edition={edition} />
      <UntestedFormatBanner />
      {edition && <DownloadsSection edition={edition} />}
    </>
  );
}
