import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `Field` bound to one text value of a form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...rest
}: FormBinding<Values, Output> & FieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...rest}
    />
  );
}
