import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ArchiveStatus } from '@/domain/downloads';
import type { ArchiveKind, Edition } from '@/domain/editions';
import { formatDownloadFailure } from '@/i18n/editionText';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Icon, type IconName } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { DownloadStatus } from './DownloadStatus';
import { useArchive } from './useArchive';

const TILE_SIZE = 40;
/** The window width, at normal text size, below which the text needs the tile's space. */
const MIN_WIDTH_FOR_TILE = 300;

const ICONS: Record<ArchiveKind, IconName> = {
  data: 'book-open-variant',
  cuts: 'image-multiple-outline',
  items: 'tag-outline',
};

const ACTIONS = {
  download: { label: 'downloads.download', variant: 'soft', handler: 'start' },
  resume: { label: 'downloads.resume', variant: 'soft', handler: 'start' },
  update: { label: 'downloads.update', variant: 'soft', handler: 'start' },
  retry: { label: 'common.retry', variant: 'soft', handler: 'start' },
  cancel: { label: 'common.cancel', variant: 'plain', handler: 'cancel' },
  delete: { label: 'common.delete', variant: 'plainDanger', handler: 'delete' },
} as const;

type ActionName = keyof typeof ACTIONS;

/** The main action of each state, then the action shown under the row. */
const STATE_ACTIONS: Record<ArchiveStatus['state'], [ActionName, ActionName?]> =
  {
    idle: ['download'],
    requiresData: ['download'],
    cancelled: ['download'],
    downloading: ['cancel'],
    unpacking: ['cancel'],
    paused: ['resume', 'cancel'],
    failed: ['retry', 'cancel'],
    ready: ['delete'],
    outdated: ['update', 'delete'],
    unreadable: ['retry', 'delete'],
  };

interface Props {
  edition: Edition;
  kind: ArchiveKind;
  onDelete: () => void;
}

export function DownloadRow({ edition, kind, onDelete }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, isUsable, start, cancel } = useArchive(edition, kind);
  const { width, fontScale } = useWindowDimensions();
  const hasTile = width / fontScale >= MIN_WIDTH_FOR_TILE;
  const { size } = edition.archives[kind];
  const name = t(`downloads.kinds.${kind}`);
  const fraction = getFraction(status, size);
  const [mainAction, secondAction] = STATE_ACTIONS[status.state];
  const errorMessage =
    (status.state === 'failed' && formatDownloadFailure(t, status.failure)) ||
    (status.state === 'unreadable' && t('common.couldNotLoad'));

  function renderAction(actionName: ActionName) {
    const { label, variant, handler } = ACTIONS[actionName];
    return (
      <Button
        label={t(label)}
        accessibilityLabel={t('downloads.actionLabel', {
          action: t(label),
          name,
        })}
        size="small"
        variant={variant}
        isDisabled={status.state === 'requiresData'}
        onPress={{ start, cancel, delete: onDelete }[handler]}
        style={variant !== 'soft' && styles.plainAction}
      />
    );
  }

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <View style={styles.line}>
        {hasTile && (
          <View style={styles.tile}>
            <Icon name={ICONS[kind]} size={22} />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{name}</Text>
          <DownloadStatus status={status} size={size} />
        </View>
        {renderAction(mainAction)}
      </View>
      {fraction !== null && (
        <View style={hasTile && styles.indented}>
          <ProgressBar key={status.state} label={name} fraction={fraction} />
        </View>
      )}
      {secondAction && (
        <View style={[styles.line, hasTile && styles.indented]}>
          <View style={styles.texts}>
            {errorMessage && (
              <Text role="alert" variant="caption" color="danger">
                {errorMessage}
              </Text>
            )}
            {(isUsable || status.state === 'paused') && (
              <Text variant="caption" color="muted">
                {t(
                  isUsable
                    ? 'downloads.previousVersionWorks'
                    : 'downloads.pausedHint',
                )}
              </Text>
            )}
          </View>
          {renderAction(secondAction)}
        </View>
      )}
    </View>
  );
}

/** Returns null for a state that has no progress bar. */
function getFraction(status: ArchiveStatus, size: number): number | null {
  switch (status.state) {
    case 'unpacking':
      return status.fraction;
    case 'downloading':
      return status.bytesDone / status.bytesTotal;
    case 'paused':
    case 'failed':
      return status.bytesDone > 0 ? Math.min(status.bytesDone / size, 1) : null;
    default:
      return null;
  }
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  indented: { marginLeft: TILE_SIZE + spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colors.fill,
  },
  texts: { flex: 1 },
  plainAction: { marginHorizontal: -spacing.md },
}));
