import { zodResolver } from '@hookform/resolvers/zod';
import { freeText } from '@whichdoor/core/api/fields';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import { useUnsavedChangesGuard } from '@/components/shell/useUnsavedChangesGuard';
import { FormField, ScrollScreen, SubmitButton, Text } from '@/components/ui';
import { useServices } from '@/device/context';
import type { MailDraft } from '@/device/services';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getDiagnosticsText } from '@/lib/diagnostics';

import { NoMailAccountSheet } from './NoMailAccountSheet';

const supportFormSchema = z.object({
  subject: freeText('The subject', 150),
  message: freeText('The message', 5000),
});
type SupportFormValues = z.infer<typeof supportFormSchema>;

export function SupportForm({ defaultValues }: { defaultValues: SupportFormValues }): ReactNode {
  const { mailComposer } = useServices();
  const { api } = useAccount();
  const { supportEmail } = useProfile();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(supportFormSchema),
    defaultValues,
  });
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const [unsentDraft, setUnsentDraft] = useState<MailDraft | null>(null);

  async function openComposer(values: SupportFormValues): Promise<void> {
    const draft = {
      to: supportEmail ?? (await api.getConfig()).supportEmail,
      subject: values.subject.trim() || 'Whichdoor support',
      body: `${values.message}\n\n${getDiagnosticsText()}`,
    };
    Keyboard.dismiss();
    // The text stays in the form, because opening the composer does not confirm delivery.
    if (await mailComposer.composeMail(draft)) reset(values);
    else setUnsentDraft(draft);
  }
  const submitForm = useAsyncAction(() => handleSubmit(openComposer)());

  return (
    <ScrollScreen
      title="Support"
      fallbackHref="/settings"
      footer={<SubmitButton icon="paper-plane" label="Send" action={submitForm} />}
    >
      <Text selectable color="muted">
        Send opens your mail app with a message to {supportEmail ?? 'our team'}.
      </Text>
      <FormField control={control} name="subject" label="Subject" />
      <FormField
        control={control}
        name="message"
        label="Message"
        multiline
        placeholder="What happened, and where?"
      />
      <View className="gap-1 rounded-control bg-panel p-3.5">
        <Text variant="label">Sent with your message</Text>
        <Text variant="detail" color="muted">
          {getDiagnosticsText()}
        </Text>
      </View>
      {unsentDraft && (
        <NoMailAccountSheet draft={unsentDraft} onClose={() => setUnsentDraft(null)} />
      )}
      {guard.discardSheet}
    </ScrollScreen>
  );
}
