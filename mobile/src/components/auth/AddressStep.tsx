import { zodResolver } from '@hookform/resolvers/zod';
import type { SignInAddress } from '@whichdoor/core/api/auth';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { Button, ErrorNotice, FormField, ScrollScreen } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';

import { StepHeading } from './StepHeading';

interface AddressStepProps {
  title: string;
  description: string;
  schema: z.ZodType<SignInAddress, string>;
  inputProps: TextInputProps & { label: string };
}

export function AddressStep({
  title,
  description,
  schema,
  inputProps,
}: AddressStepProps): ReactNode {
  const { requestCode } = useSession();
  const form = useForm({
    resolver: zodResolver(z.object({ address: schema })),
    defaultValues: { address: '' },
  });
  const sendCode = useAsyncAction(() =>
    form.handleSubmit(async ({ address }) => {
      await requestCode(address);
      router.push('/code');
    })(),
  );

  return (
    <ScrollScreen
      fallbackHref="/welcome"
      footer={
        <Button
          label={sendCode.error ? 'Try again' : 'Send code'}
          isPending={sendCode.isPending}
          onPress={sendCode.execute}
        />
      }
    >
      <StepHeading title={title}>{description}</StepHeading>
      <FormField
        control={form.control}
        name="address"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode.execute}
        {...inputProps}
      />
      <ErrorNotice error={sendCode.error} />
    </ScrollScreen>
  );
}
