import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CircleReference } from '@/domain/checklist';
import { useAppStore } from '@/hooks/appContext';
import { useCircleActions } from '@/hooks/useCircleActions';
import { useMemoText } from '@/hooks/useEntry';
import { spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CircleHeading } from './CircleHeading';
import { ColorPicker } from './ColorPicker';

/** Renders the color picker and the removal confirmation for the whole app. */
export function CircleSheets() {
  const { t } = useTranslation();
  const { removeCircle } = useCircleActions();
  const sheet = useAppStore('circleSheet', state => state.sheet);
  const closeSheet = useAppStore('circleSheet', state => state.closeSheet);
  return (
    <>
      <Sheet
        isOpen={sheet?.kind === 'color'}
        onClose={closeSheet}
        title={t('catalog.chooseColor')}
        isTitleHidden
      >
        {sheet && (
          <ColorPicker reference={sheet.reference} onClose={closeSheet} />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={sheet?.kind === 'remove'}
        onClose={closeSheet}
        title={t('catalog.removeTitle')}
        message={t('catalog.removeMessage')}
        confirmLabel={t('catalog.remove')}
        onConfirm={() => sheet && removeCircle(sheet.reference)}
        isDestructive
      >
        {sheet && <MemoPreview reference={sheet.reference} />}
      </ConfirmSheet>
    </>
  );
}

function MemoPreview({ reference }: { reference: CircleReference }) {
  return (
    <Card style={styles.preview}>
      <CircleHeading circle={reference.circle} />
      <Text numberOfLines={4}>{useMemoText(reference.circleId)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, paddingVertical: spacing.md },
});
