import { SIGN_IN_CODE_LENGTH } from '@whichdoor/core/limits';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Pasted `text` may be the entire email, which contains other numbers. */
function extractCode(text: string): string {
  return text.match(CODE_PATTERN)?.[0] ?? text.replace(/\D/g, '').slice(-SIGN_IN_CODE_LENGTH);
}

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** A single TextInput overlays the digit boxes, so that paste and autofill work natively. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const defaultBorder = isInvalid ? 'border-danger' : 'border-border';

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-16 flex-1 items-center justify-center rounded-control border-[1.5px] bg-panel',
              index === code.length ? 'border-accent' : defaultBorder,
            )}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS offers no Paste on a view that is fully transparent.
        className="absolute inset-0 text-[16px] text-transparent opacity-[0.02]"
      />
    </View>
  );
}
