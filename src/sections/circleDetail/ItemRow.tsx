import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Purchase } from '@/domain/purchases';
import { formatPrice, formatQuantity } from '@/i18n/checklistText';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  purchase: Purchase;
  onToggle: () => void;
  onOpenQuantity: () => void;
}

export function ItemRow({ purchase, onToggle, onOpenQuantity }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, kind, format, isPurchased } = purchase;
  const isSkipped = purchase.quantity === 0;
  const color = isSkipped ? 'muted' : 'text';
  const price = formatPrice(t, purchase.price);
  const quantity = formatQuantity(t, purchase.quantity);
  const kindLabel = t(`detail.items.kinds.${kind}`);
  const labelParts = [
    t('detail.items.bought', { title }),
    kindLabel,
    price,
    format,
  ];
  return (
    <View testID="item-row" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isPurchased}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onToggle}
        style={styles.item}
      >
        <View style={[styles.checkbox, isPurchased && styles.checked]}>
          {isPurchased && <Icon name="check-bold" size={16} color="onAccent" />}
        </View>
        <View style={styles.texts}>
          <Text
            variant="bodyStrong"
            color={color}
            style={isSkipped && styles.skipped}
          >
            {title}
          </Text>
          <View style={styles.details}>
            <View style={[styles.tag, kind === 'new' && styles.newTag]}>
              <Text variant="micro" color={kind === 'new' ? 'accent' : 'muted'}>
                {kindLabel}
              </Text>
            </View>
            <Text variant="caption" color="muted" style={styles.texts}>
              {format}
            </Text>
          </View>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('detail.items.quantityOf', { title, quantity })}
        onPress={onOpenQuantity}
        style={styles.amounts}
      >
        <Text variant="code" color={color} style={isSkipped && styles.skipped}>
          {price}
        </Text>
        <View style={styles.quantity}>
          <Text variant="captionStrong" color="accent">
            {quantity}
          </Text>
          <Icon name="chevron-down" size={14} color="accent" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: spacing.sm,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  texts: { flex: 1 },
  skipped: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.tag,
    backgroundColor: colors.fill,
  },
  newTag: { backgroundColor: colors.accentSoft },
  amounts: {
    minWidth: 68,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
  quantity: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
