import { clamp } from 'es-toolkit/math';
import type { PropsWithChildren, ReactElement } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NumberLimit } from '../../domain/limits';
import { parseDecimalInput } from '../../domain/number-input';
import { useFormatters } from '../../hooks/use-formatters';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/field-error';
import { StepperInput } from '../../ui/stepper-input';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme-context';
import type { FieldSpec } from './use-field-specs';

interface FormStepperProps<Values extends FieldValues> extends PropsWithChildren {
  name: FieldPathByValue<Values, string>;
  spec: FieldSpec;
  limit: NumberLimit;
  step: number;
  /** The value that the buttons start from while the field has no number. */
  startValue: number;
  isLabelVisible?: boolean;
  autoFocus?: boolean;
}

/** A card with one large number field of the surrounding `FormProvider`. */
export function FormStepper<Values extends FieldValues>({
  name,
  spec,
  limit,
  step,
  startValue,
  isLabelVisible,
  autoFocus,
  children,
}: FormStepperProps<Values>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const { validateText, flex, ...inputProps } = spec;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name, rules: { validate: validateText } });

  function stepValue(direction: 1 | -1): void {
    const nextValue = (parseDecimalInput(value) ?? startValue) + direction * step;
    onChange(formatNumber(clamp(nextValue, limit.min, limit.max), Number.isInteger(step) ? 0 : 1));
  }

  return (
    <Card style={[styles.card, { borderColor: error ? colors.danger : colors.surface }]}>
      {isLabelVisible && (
        <Text aria-hidden variant="label" color="textSecondary" align="center">
          {spec.label}
        </Text>
      )}
      <StepperInput
        {...inputProps}
        ref={ref}
        value={value}
        autoFocus={autoFocus}
        onChangeText={onChange}
        onStep={stepValue}
        decreaseLabel={t('common.decrease', { label: spec.label })}
        increaseLabel={t('common.increase', { label: spec.label })}
      />
      {error?.message !== undefined && <FieldError message={error.message} isCentered />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, borderWidth: 1.5, paddingHorizontal: 14 } });
