import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { AmountField } from './AmountField';
import { Checkbox, type CheckboxProps } from './Checkbox';
import { Choices, type ChoicesProps } from './Choices';
import { DateField, type DateFieldProps } from './DateField';
import { Select, type SelectProps } from './Select';
import { TextField, type TextFieldProps } from './TextField';

/** A field's props, with its value and error taken from a react-hook-form form. */
type Bound<Props, Values extends FieldValues, Parsed> = Omit<
  Props,
  'value' | 'checked' | 'onChange'
> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

function useTextBinding<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Bound<TextFieldProps, Values, Parsed>): TextFieldProps {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return {
    ...rest,
    ref,
    value: value ?? '',
    error: rest.error ?? fieldState.error?.message,
    onChangeText(text) {
      onChange(text);
      rest.onChangeText?.(text);
    },
    onBlur(event) {
      onBlur();
      rest.onBlur?.(event);
    },
  };
}

export function FormText<Values extends FieldValues, Parsed>(
  props: Bound<TextFieldProps, Values, Parsed>,
): ReactNode {
  return <TextField {...useTextBinding(props)} />;
}

export function FormAmount<Values extends FieldValues, Parsed>(
  props: Bound<TextFieldProps, Values, Parsed>,
): ReactNode {
  return <AmountField {...useTextBinding(props)} />;
}

/** The value, its setter and its error, for a field that is picked from rather than typed in. */
function usePickBinding<Values extends FieldValues, Parsed>(
  control: Control<Values, unknown, Parsed>,
  name: FieldPath<Values>,
  error: string | null | undefined,
): Pick<SelectProps<string>, 'value' | 'onChange' | 'error'> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: error ?? fieldState.error?.message,
  };
}

export function FormSelect<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Bound<SelectProps<string>, Values, Parsed>): ReactNode {
  return <Select {...rest} {...usePickBinding(control, name, rest.error)} />;
}

export function FormChoices<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Bound<ChoicesProps<string>, Values, Parsed>): ReactNode {
  return <Choices {...rest} {...usePickBinding(control, name, rest.error)} />;
}

export function FormDate<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Bound<DateFieldProps, Values, Parsed>): ReactNode {
  return <DateField {...rest} {...usePickBinding(control, name, rest.error)} />;
}

export function FormCheckbox<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: Bound<CheckboxProps, Values, Parsed>): ReactNode {
  const { field } = useController({ control, name });
  return <Checkbox {...rest} checked={Boolean(field.value)} onChange={field.onChange} />;
}
