import type { SignInAddress } from '@whichdoor/core/api/auth';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@whichdoor/core/limits';
import { formatPhone } from '@whichdoor/core/phone';
import { useState, type ReactNode } from 'react';

import { Button, ErrorNotice, ScrollScreen, Text } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { hasErrorCode } from '@/lib/api/failures';

import { CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';
import { StepHeading } from './StepHeading';

export function CodeStep({ address }: { address: SignInAddress }): ReactNode {
  const { signIn } = useSession();
  const [code, setCode] = useState('');

  const submitCode = useAsyncAction(async (enteredCode: string) => {
    await signIn(address, enteredCode).catch((error: unknown) => {
      if (hasErrorCode(error, 'wrong_code')) setCode('');
      throw error;
    });
  });

  function handleChange(enteredCode: string): void {
    setCode(enteredCode);
    submitCode.clearError();
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) submitCode.execute(enteredCode);
  }

  return (
    <ScrollScreen
      fallbackHref="/welcome"
      footer={
        <Button
          label={submitCode.error ? 'Try again' : 'Sign in'}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isPending={submitCode.isPending}
          onPress={() => submitCode.execute(code)}
        />
      }
    >
      <StepHeading title="Enter your code">
        We sent it to{' '}
        <Text variant="strong">
          {'email' in address ? address.email : formatPhone(address.phone)}
        </Text>
        . It works for {SIGN_IN_CODE_MINUTES} minutes.
      </StepHeading>
      <CodeInput
        code={code}
        isInvalid={hasErrorCode(submitCode.error, 'wrong_code')}
        onChange={handleChange}
      />
      <ErrorNotice error={submitCode.error} />
      <ResendCode address={address} />
    </ScrollScreen>
  );
}
