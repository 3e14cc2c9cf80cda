import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_QUANTITY, type Purchase } from '@/domain/purchases';
import { formatPrice, formatQuantity } from '@/i18n/checklistText';
import { createThemedStyles } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

// One tap each. The stepper below them reaches larger quantities.
const COMMON_QUANTITIES = [0, 1, 2, 3, 4, 5];
const MIN_STEPPER_QUANTITY = COMMON_QUANTITIES.length;

interface Props {
  /** Null closes the sheet. */
  purchase: Purchase | null;
  onClose: () => void;
  onChange: (purchase: Purchase, quantity: number) => void;
  onEdit: (purchase: Purchase) => void;
  onDelete: (purchase: Purchase) => void;
}

export function QuantitySheet({ purchase, ...handlers }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={purchase !== null}
      onClose={handlers.onClose}
      title={t('detail.items.quantity')}
    >
      {purchase && (
        <QuantityOptions
          key={purchase.itemId}
          purchase={purchase}
          {...handlers}
        />
      )}
    </Sheet>
  );
}

function QuantityOptions({
  purchase,
  onClose,
  onChange,
  onEdit,
  onDelete,
}: Props & { purchase: Purchase }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [stepperQuantity, setStepperQuantity] = useState(
    Math.max(purchase.quantity, MIN_STEPPER_QUANTITY),
  );

  function renderOption(quantity: number) {
    const isSelected = quantity === purchase.quantity;
    return (
      <Touchable
        key={quantity}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onClose();
          onChange(purchase, quantity);
        }}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Text variant="code" color={isSelected ? 'accent' : 'text'}>
          {formatQuantity(t, quantity)}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <Text color="muted">
        {purchase.title} · {formatPrice(t, purchase.price)}
      </Text>
      <View role="radiogroup" style={styles.options}>
        {COMMON_QUANTITIES.map(renderOption)}
        <IconButton
          icon="minus"
          label={t('detail.items.decrease')}
          isDisabled={stepperQuantity === MIN_STEPPER_QUANTITY}
          onPress={() => setStepperQuantity(stepperQuantity - 1)}
          style={[styles.option, styles.step]}
        />
        {renderOption(stepperQuantity)}
        <IconButton
          icon="plus"
          label={t('detail.items.increase')}
          isDisabled={stepperQuantity === MAX_QUANTITY}
          onPress={() => setStepperQuantity(stepperQuantity + 1)}
          style={[styles.option, styles.step]}
        />
      </View>
      {purchase.kind === 'own' && (
        <>
          <Divider />
          <View style={styles.options}>
            <Button
              label={t('detail.items.edit')}
              icon="pencil-outline"
              variant="plain"
              onPress={() => {
                onClose();
                onEdit(purchase);
              }}
              style={styles.action}
            />
            <Button
              label={t('common.delete')}
              icon="trash-can-outline"
              variant="plainDanger"
              onPress={() => {
                onClose();
                onDelete(purchase);
              }}
              style={styles.action}
            />
          </View>
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: sizes.largeButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  step: { borderColor: colors.fill, backgroundColor: colors.fill },
  action: { flexGrow: 1 },
}));
