import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { FieldError } from '../../ui/field-error';
import { Column } from '../../ui/layout';
import type { TextEntryProps } from '../../ui/text-entry';
import { TextField } from '../../ui/text-field';

interface PasswordFieldProps<Values extends FieldValues>
  extends
    Pick<UseControllerProps<Values, FieldPathByValue<Values, string>>, 'control' | 'name' | 'rules'>,
    Pick<
      TextEntryProps,
      'autoFocus' | 'enterKeyHint' | 'placeholder' | 'readOnly' | 'submitBehavior' | 'onSubmitEditing'
    > {
  label: string;
  isRevealed: boolean;
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  rules,
  isRevealed,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name, rules });
  return (
    <Column gap="sm">
      <TextField
        {...fieldProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        isInvalid={invalid}
        secureTextEntry={!isRevealed}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {error?.message !== undefined && <FieldError message={error.message} />}
    </Column>
  );
}
