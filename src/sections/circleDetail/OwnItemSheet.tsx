import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SaveErrorBanner } from '@/components/SaveErrorBanner';
import type { CircleReference } from '@/domain/checklist';
import {
  MAX_ITEM_TITLE_LENGTH,
  MAX_PRICE,
  ownItemSchema,
  type OwnItem,
  type OwnItemError,
  type OwnItemInput,
} from '@/domain/ownItem';
import type { Purchase } from '@/domain/purchases';
import { usePurchaseActions } from '@/hooks/usePurchaseActions';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  reference: CircleReference;
  /** The own item to edit, or null to add one. */
  purchase: Purchase | null;
}

function getInput(purchase: Purchase | null): OwnItemInput {
  return { title: purchase?.title ?? '', price: String(purchase?.price ?? '') };
}

/** The form state lives outside the sheet, so text survives an accidental dismissal. */
export function OwnItemSheet({ isOpen, onClose, reference, purchase }: Props) {
  const { t } = useTranslation();
  const { saveOwnItem } = usePurchaseActions(reference);
  const [hasFailed, setHasFailed] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(ownItemSchema),
    defaultValues: getInput(null),
  });
  useEffect(() => reset(getInput(purchase)), [purchase, reset]);

  function closeSheet() {
    setHasFailed(false);
    onClose();
  }

  async function saveItem(item: OwnItem) {
    try {
      await saveOwnItem(item, purchase);
      closeSheet();
      reset();
    } catch (error) {
      console.warn('Saving the own item failed', error);
      setHasFailed(true);
    }
  }

  const submitForm = () => void handleSubmit(saveItem)();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t(purchase ? 'detail.items.edit' : 'detail.items.add')}
    >
      <ItemField control={control} name="title" />
      <ItemField control={control} name="price" />
      {hasFailed && <SaveErrorBanner onRetry={submitForm} />}
      <Button
        label={t('common.save')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}

interface ItemFieldProps {
  control: Control<OwnItemInput, unknown, OwnItem>;
  name: keyof OwnItemInput;
}

function ItemField({ control, name }: ItemFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorKey = fieldState.error?.message as OwnItemError | undefined;
  const limits = { maxLength: MAX_ITEM_TITLE_LENGTH, maxPrice: MAX_PRICE };
  return (
    <TextField
      isInSheet
      label={t(`detail.items.${name}Field`)}
      inputMode={name === 'price' ? 'numeric' : 'text'}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={errorKey && t(`detail.items.${errorKey}`, limits)}
    />
  );
}
