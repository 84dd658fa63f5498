import { clsx } from 'clsx';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme/palette';

import { BaseInput } from './BaseInput';
import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';

const DEFAULT_FONT_CLASSES = 'font-regular text-[16px]';

interface SearchFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  value: string;
  onChangeText: (text: string) => void;
  /** Font classes for `value`. They are not applied to the placeholder. */
  valueClassName?: string;
}

export function SearchField({
  label,
  icon = 'search',
  valueClassName = DEFAULT_FONT_CLASSES,
  ...props
}: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasText = props.value !== '';

  function clearText(): void {
    props.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View
      className="min-h-14 flex-row items-center gap-2.5 rounded-card border-[1.5px] pl-4 pr-1"
      style={{
        backgroundColor: palette.panel,
        borderColor: isFocused ? palette.accent : palette.panel,
      }}
    >
      <Icon name={icon} size={22} color="muted" />
      <BaseInput
        ref={inputRef}
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        enterKeyHint="search"
        className={clsx(
          'min-w-0 flex-1 self-stretch',
          hasText ? valueClassName : DEFAULT_FONT_CLASSES,
        )}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {hasText && (
        <ScalingPressable
          aria-label="Clear"
          className="h-12 w-12 items-center justify-center"
          onPress={clearText}
        >
          <Icon name="close-circle" size={22} color="muted" />
        </ScalingPressable>
      )}
    </View>
  );
}
