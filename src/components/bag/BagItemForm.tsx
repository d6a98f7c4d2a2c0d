import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { navigateBack } from '@/components/layout/BackButton';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { createJoiResolver } from '@/components/ui/createJoiResolver';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { BAG_GROUPS, isAtCustomItemLimit, type CustomBagItem } from '@/domain/bag';
import type { BagItemFields } from '@/domain/bagEditing';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { addBagItem, editBagItem } from '@/store/bagActions';
import { createBagItemFormSchema } from './bagItemFormSchema';
import { BagLimitNotice } from './BagLimitNotice';

const GROUP_ICONS = {
  documents: 'document-text',
  labouringPerson: 'woman',
  baby: 'happy',
  partner: 'person',
} as const;

/** A null `item` adds a new one. */
export function BagItemForm({ item }: { item: CustomBagItem | null }) {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  // Read once, so that saving the last permitted item does not show the notice while leaving.
  const [isAtLimit] = useState(
    () => !item && isAtCustomItemLimit(runtime.store.getState().data.bagItems),
  );
  const { control, handleSubmit, formState } = useForm<BagItemFields>({
    defaultValues: { label: item?.label ?? '', group: item?.group ?? 'labouringPerson' },
    resolver: createJoiResolver(createBagItemFormSchema(t)),
  });
  const { field: groupField } = useController({ control, name: 'group' });
  const submit = handleSubmit((fields) => {
    if (item) editBagItem(runtime, item.id, fields);
    else addBagItem(runtime, fields);
    navigateBack();
  });
  // A second tap while the screen slides away would add the item twice.
  const isSaving = formState.isSubmitting || formState.isSubmitSuccessful;
  const save = () => isSaving || submit();

  const title = t(item ? 'bag.form.editTitle' : 'bag.form.addTitle');
  if (isAtLimit) {
    return (
      <DetailScreen title={title}>
        <BagLimitNotice />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen title={title} footer={<Button label={t('common.save')} onPress={save} />}>
      <FormTextField
        control={control}
        name="label"
        label={t('bag.form.label')}
        placeholder={t('bag.form.placeholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <ListGroup title={t('bag.form.group')}>
        {BAG_GROUPS.map((group) => (
          <ChoiceRow
            key={group}
            icon={GROUP_ICONS[group]}
            title={t(`bag.groups.${group}`)}
            isSelected={group === groupField.value}
            onPress={() => groupField.onChange(group)}
          />
        ))}
      </ListGroup>
      <UnsavedChangesGuard control={control} />
    </DetailScreen>
  );
}
