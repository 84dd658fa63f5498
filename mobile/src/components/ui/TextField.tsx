import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/theme/palette';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { Text } from './Text';

interface TextFieldProps extends BaseInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** For a `multiline` field that is the screen's main content. */
  isTall?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  isTall,
  className,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const palette = usePalette();
  const defaultBorderColor = isFocused ? palette.accent : palette.border;
  const helperText = error ?? hint;
  const multilineHeight = isTall ? 'max-h-64 min-h-48' : 'max-h-64 min-h-24';
  useAnnouncement(error);

  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      <BaseInput
        aria-label={label}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-control border-[1.5px] px-4 py-3.5 font-regular text-[16px]',
          props.multiline ? multilineHeight : 'min-h-14',
        )}
        style={{
          backgroundColor: palette.panel,
          borderColor: error ? palette.danger : defaultBorderColor,
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {helperText !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="detail"
          color={error ? 'danger' : 'muted'}
        >
          {helperText}
        </Text>
      )}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
