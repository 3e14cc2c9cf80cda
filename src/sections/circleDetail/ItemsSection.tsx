import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findItems } from '@/database/catalog/items';
import type { CircleReference } from '@/domain/checklist';
import {
  computeCircleTotals,
  listPurchases,
  setQuantity,
  togglePurchased,
  type Purchase,
} from '@/domain/purchases';
import { useAppStore } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntry } from '@/hooks/useEntry';
import { usePurchaseActions } from '@/hooks/usePurchaseActions';
import { useQuery } from '@/hooks/useQuery';
import { formatYen } from '@/i18n/catalogText';
import { sizes, spacing } from '@/theme/tokens';
import { Banner } from '@/ui/Banner';
import { Card, Divider } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { ItemRow } from './ItemRow';
import { OwnItemSheet } from './OwnItemSheet';
import { QuantitySheet } from './QuantitySheet';

export function ItemsSection({ reference }: { reference: CircleReference }) {
  const { t } = useTranslation();
  const { circleId } = reference;
  const { openTab } = useAppNavigation();
  const { savePurchase, deletePurchase } = usePurchaseActions(reference);
  const itemCatalog = useAppStore('catalog', state => state.itemCatalog);
  const query = useQuery(
    useCallback(
      async () => (itemCatalog ? findItems(itemCatalog, [circleId]) : []),
      [itemCatalog, circleId],
    ),
  );
  const items = query.data ?? [];
  const stored = useEntry(circleId)?.purchases ?? [];
  const purchases = listPurchases(items, stored);
  const totals = computeCircleTotals(items, stored);
  const [quantityTarget, setQuantityTarget] = useState<Purchase | null>(null);
  const [form, setForm] = useState({
    isOpen: false,
    purchase: null as Purchase | null,
  });

  const summary = t('detail.items.summary', {
    purchased: formatYen(totals.purchasedTotal),
    left: formatYen(totals.unpurchasedTotal),
  });
  return (
    <Section
      title={t('detail.items.title')}
      accessory={purchases.length > 0 ? summary : undefined}
    >
      {query.status === 'failed' && (
        <Banner
          isError
          icon="database-alert-outline"
          message={t('common.couldNotLoad')}
          action={{ label: t('common.retry'), onPress: query.retryQuery }}
        />
      )}
      <Card>
        {purchases.map(purchase => (
          <Fragment key={purchase.itemId}>
            <ItemRow
              purchase={purchase}
              onToggle={() => savePurchase(togglePurchased(purchase))}
              onOpenQuantity={() => setQuantityTarget(purchase)}
            />
            <Divider />
          </Fragment>
        ))}
        {!itemCatalog && (
          <>
            <ActionRow
              icon="tray-arrow-down"
              label={t('detail.items.download')}
              onPress={() => openTab('Settings')}
            />
            <Divider />
          </>
        )}
        {itemCatalog && query.status === 'ready' && purchases.length === 0 && (
          <>
            <Text color="muted" style={styles.none}>
              {t('detail.items.none')}
            </Text>
            <Divider />
          </>
        )}
        <ActionRow
          icon="plus"
          label={t('detail.items.add')}
          onPress={() => setForm({ isOpen: true, purchase: null })}
        />
      </Card>
      <QuantitySheet
        purchase={quantityTarget}
        onClose={() => setQuantityTarget(null)}
        onChange={(purchase, quantity) =>
          savePurchase(setQuantity(purchase, quantity))
        }
        onEdit={purchase => setForm({ isOpen: true, purchase })}
        onDelete={deletePurchase}
      />
      <OwnItemSheet
        {...form}
        reference={reference}
        onClose={() => setForm({ ...form, isOpen: false })}
      />
    </Section>
  );
}

interface ActionRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ActionRow({ icon, label, onPress }: ActionRowProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} color="accent" />
      <Text variant="bodyStrong" color="accent" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  none: { paddingVertical: spacing.md },
  action: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.xs,
  },
  actionLabel: { flex: 1 },
});
