import { useState, type ReactElement } from 'react';
import {
  useController,
  useFormContext,
  useFormState,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '../../ui/field-error';
import { Column, Row } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { useIsLargeText } from '../../ui/use-is-large-text';
import type { FieldSpec } from './use-field-specs';

type TextFieldName<Values extends FieldValues> = FieldPathByValue<Values, string>;

interface FormRowProps<Values extends FieldValues> {
  fields: Partial<Record<TextFieldName<Values>, FieldSpec>>;
  autoFocusField?: TextFieldName<Values>;
}

/** Below this width for each field, the row wraps to two fields a line. */
const MIN_FIELD_WIDTH = 86;

interface FormFieldProps {
  name: string;
  spec: FieldSpec;
  autoFocus: boolean;
  /** Fields to validate again when this one changes. */
  dependentNames: string[];
}

function FormField({ name, spec, autoFocus, dependentNames }: FormFieldProps): ReactElement {
  const { validateText, flex, ...fieldProps } = spec;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name, rules: { validate: validateText, deps: dependentNames } });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      isInvalid={fieldState.invalid}
      autoFocus={autoFocus}
      selectTextOnFocus={spec.inputMode !== 'text'}
    />
  );
}

/** Text fields of the surrounding `FormProvider`, side by side, with their errors below them. */
export function FormRow<Values extends FieldValues>({
  fields,
  autoFocusField,
}: FormRowProps<Values>): ReactElement {
  const specs = Object.entries(fields as Record<string, FieldSpec>);
  const { getFieldState } = useFormContext();
  const formState = useFormState();
  // An error can depend on a neighboring field, as a total of percentages does.
  const invalidNames = Object.keys(fields).filter((name) => getFieldState(name, formState).invalid);
  const isLargeText = useIsLargeText();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const isWrapped = isLargeText || rowWidth / specs.length < MIN_FIELD_WIDTH;
  // Pairs have the longest labels and values, which need a whole line at large text sizes.
  const isStacked = isLargeText && specs.length === 2;

  function getFlexBasis(flex: number): `${number}%` | 0 {
    if (isStacked) return '100%';
    return isWrapped ? `${40 * flex}%` : 0;
  }

  return (
    <Column gap="sm">
      <Row
        gap="sm"
        align="stretch"
        canWrap={isWrapped}
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      >
        {specs.map(([name, { flex = 1, ...spec }]) => (
          <View key={name} style={{ flexGrow: flex, flexBasis: getFlexBasis(flex) }}>
            <FormField
              name={name}
              spec={spec}
              autoFocus={name === autoFocusField}
              dependentNames={invalidNames}
            />
          </View>
        ))}
      </Row>
      {specs.map(([name]) => {
        const message = getFieldState(name, formState).error?.message;
        return message !== undefined && <FieldError key={name} message={message} />;
      })}
    </Column>
  );
}
