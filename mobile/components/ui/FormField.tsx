// A `Field` bound to react-hook-form and checked by one of the core's field rules.
import type { Parsed } from '@carryover/core/protocol/problem';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues> extends Omit<FieldProps, 'value' | 'error' | 'ref'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  parse?: (text: string) => Parsed<unknown>;
}

export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactElement {
  const { control, name, parse, onChangeText, onBlur, ...rest } = props;
  const validate = (text: string): string | true => {
    const parsed = parse?.(text);
    return !parsed || parsed.ok || parsed.message;
  };
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name, rules: { validate } });
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
