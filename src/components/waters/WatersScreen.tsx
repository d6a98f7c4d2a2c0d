import Joi from 'joi';
import { Controller, useForm } from 'react-hook-form';
import { navigateBack } from '@/components/layout/BackButton';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { createJoiResolver } from '@/components/ui/createJoiResolver';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { WATERS_COLOURS, type Waters, type WatersColour } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Translate } from '@/i18n/translator';
import { deleteWaters, saveWaters } from '@/store/homeActions';
import { colors } from '@/theme/tokens';

const SWATCHES: Record<WatersColour, string> = {
  clear: colors.early,
  green: colors.green,
  brown: colors.brown,
  bloody: colors.red,
};

function createWatersSchema(t: Translate, now: number) {
  return Joi.object<Waters>({
    colour: Joi.valid(...WATERS_COLOURS)
      .required()
      .messages({ '*': t('waters.errors.colour') }),
    brokeAt: Joi.number().max(now).message(t('waters.errors.future')),
  });
}

export function WatersScreen() {
  const runtime = useRuntime();
  const { clock } = runtime.services;
  const { t } = useLocalizer();
  const waters = useAppState((state) => state.summary.labour?.waters);
  const { control, handleSubmit, reset } = useForm<Waters>({
    // No colour is preselected: a hurried Save must not record unclear waters as clear.
    defaultValues: waters ?? { brokeAt: clock.getNow() },
    resolver: (...args) =>
      createJoiResolver<Waters>(createWatersSchema(t, clock.getNow()))(...args),
  });
  const save = handleSubmit((values) => {
    saveWaters(runtime, values);
    navigateBack();
  });
  function remove() {
    reset();
    deleteWaters(runtime);
    navigateBack();
  }
  return (
    <DetailScreen
      title={t('waters.title')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Controller
        control={control}
        name="colour"
        render={({ field, fieldState }) => (
          <Field label={t('waters.colour')} error={fieldState.error?.message}>
            <ListGroup>
              {WATERS_COLOURS.map((colour) => (
                <ChoiceRow
                  key={colour}
                  icon="water"
                  color={SWATCHES[colour]}
                  title={t(`waters.colours.${colour}`)}
                  isSelected={field.value === colour}
                  onPress={() => field.onChange(colour)}
                />
              ))}
            </ListGroup>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="brokeAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label={t('waters.time')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {waters && (
        <Button
          variant="plain"
          accent={colors.red}
          icon="trash-outline"
          label={t('waters.remove')}
          onPress={remove}
        />
      )}
      <UnsavedChangesGuard control={control} />
    </DetailScreen>
  );
}
