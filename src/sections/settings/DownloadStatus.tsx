import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ArchiveStatus } from '@/domain/downloads';
import { formatBytes, formatProgress } from '@/i18n/editionText';
import { spacing, type ColorName } from '@/theme/tokens';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';

type Emphasis = { icon: IconName; color: ColorName };

const EMPHASES: Partial<Record<ArchiveStatus['state'], Emphasis>> = {
  ready: { icon: 'check-circle', color: 'accent' },
  outdated: { icon: 'arrow-up-circle', color: 'accent' },
  failed: { icon: 'alert-circle', color: 'danger' },
  unreadable: { icon: 'alert-circle', color: 'danger' },
};

interface Props {
  status: ArchiveStatus;
  size: number;
}

/** The line under a row's title, such as 'Downloading · 118 of 184 MB'. */
export function DownloadStatus({ status, size }: Props) {
  const { t } = useTranslation();
  const emphasis = EMPHASES[status.state];
  const state = status.state === 'unreadable' ? 'failed' : status.state;
  return (
    <View style={styles.line}>
      <View style={styles.state}>
        {emphasis && (
          <Icon name={emphasis.icon} size={14} color={emphasis.color} />
        )}
        <Text
          aria-live="polite"
          variant="caption"
          color={emphasis?.color ?? 'muted'}
          style={styles.text}
        >
          {t(`downloads.${state}`)}
        </Text>
      </View>
      <Text variant="caption" color="muted" style={styles.amount}>
        {formatAmount(t, status, size)}
      </Text>
    </View>
  );
}

function formatAmount(t: TFunction, status: ArchiveStatus, size: number) {
  if (status.state === 'unpacking') {
    return `${Math.round(status.fraction * 100)}%`;
  }
  const bytesDone = 'bytesDone' in status ? status.bytesDone : 0;
  return bytesDone > 0 || status.state === 'downloading'
    ? formatProgress(t, bytesDone, size)
    : formatBytes(size);
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  state: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flexShrink: 1 },
  amount: { fontVariant: ['tabular-nums'] },
});
