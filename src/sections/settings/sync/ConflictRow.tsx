import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorDot } from '@/components/ColorDot';
import type { CircleReference } from '@/domain/checklist';
import {
  classifyChange,
  type EntryVersions,
  type SyncedFields,
} from '@/domain/checklistMerge';
import { useColorLabel } from '@/hooks/useColorLabel';
import { formatCircle, formatDay, formatSpaceCode } from '@/i18n/catalogText';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const DOT_SIZE = 20;

export type CircleConflict = EntryVersions & CircleReference;

export function ConflictRow({ conflict }: { conflict: CircleConflict }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { circleId, circle, base, local, remote } = conflict;
  return (
    <View role="group" aria-label={formatCircle(t, circle)} style={styles.row}>
      <View style={styles.heading}>
        <Text variant="code">
          {circle
            ? formatSpaceCode(t, circle)
            : t('catalog.unknownCircleId', { circleId })}
        </Text>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.flexible}>
          {circle?.name ?? t('catalog.unknownCircle')}
        </Text>
        {circle && (
          <Text variant="caption" color="muted">
            {formatDay(t, circle.day)}
          </Text>
        )}
      </View>
      <View style={styles.versions}>
        <Version side="local" base={base} fields={local} />
        <Version side="remote" base={base} fields={remote} />
      </View>
    </View>
  );
}

interface VersionProps {
  side: 'local' | 'remote';
  base: SyncedFields;
  fields: SyncedFields;
}

/** One side's color and memo. A field that differs from `base` is highlighted. */
function Version({ side, base, fields }: VersionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getColorLabel = useColorLabel();
  const { colorIndex, memo } = fields;
  const change = classifyChange(base, fields);
  return (
    <View accessible style={styles.version}>
      <View style={styles.caption}>
        <Text variant="captionStrong">{t(`sync.conflicts.sides.${side}`)}</Text>
        <Text variant="micro" color={change === 'none' ? 'muted' : 'accent'}>
          {t(`sync.conflicts.changes.${change}`)}
        </Text>
      </View>
      <View
        style={[styles.field, colorIndex !== base.colorIndex && styles.changed]}
      >
        {colorIndex === null ? (
          <Icon name="minus-circle-outline" size={DOT_SIZE} color="muted" />
        ) : (
          <ColorDot colorIndex={colorIndex} size={DOT_SIZE} />
        )}
        <Text variant="caption" style={styles.flexible}>
          {colorIndex === null
            ? t('sync.conflicts.notListed')
            : getColorLabel(colorIndex)}
        </Text>
      </View>
      <View style={[styles.field, memo !== base.memo && styles.changed]}>
        <Text
          variant="caption"
          color={memo === '' ? 'muted' : 'text'}
          style={styles.flexible}
        >
          {memo === '' ? t('sync.conflicts.noMemo') : memo}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: 6, paddingBottom: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  flexible: { flex: 1 },
  versions: { flexDirection: 'row', gap: spacing.sm },
  version: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  caption: { paddingHorizontal: 6, paddingTop: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.button - spacing.xs,
  },
  changed: { backgroundColor: colors.accentSoft },
}));
