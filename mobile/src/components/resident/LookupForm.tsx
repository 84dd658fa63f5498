import { resIdSchema, tidyResId } from '@whichdoor/core/api/residents';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button, Notice, SearchField } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { updatePropertyCaches } from '@/lib/api/properties';
import { triggerHaptic } from '@/lib/haptics';

import { LookupNotice } from './LookupNotice';

export function LookupForm(): ReactNode {
  const account = useAccount();
  const { resId, result, quota, setResId, submitLookup } = useStore(account.lookupStore);
  const [validationError, setValidationError] = useState<string>();
  const isFound = result.status === 'found';
  const isPending = result.status === 'pending';

  function handleChangeText(text: string): void {
    setValidationError(undefined);
    setResId(tidyResId(text));
  }

  async function handleSubmit(): Promise<void> {
    // Submitting the displayed ResID again would use up a lookup.
    if (isFound || isPending) return;
    const { error } = resIdSchema.safeParse(resId);
    if (error) return setValidationError(error.issues[0]?.message);

    triggerHaptic();
    const resident = await submitLookup();
    if (resident) Keyboard.dismiss();
    if (resident?.property) updatePropertyCaches(account, resident.property);
  }

  return (
    <>
      <SearchField
        label="ResID"
        icon="keypad-outline"
        placeholder="6 to 10 letters and digits"
        valueClassName="font-bold text-[24px] tracking-[4px]"
        autoCapitalize="characters"
        keyboardType="ascii-capable"
        importantForAutofill="no"
        submitBehavior="submit"
        value={resId}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      {validationError !== undefined && (
        <Notice tone="danger" icon="alert-circle" message={validationError} />
      )}
      {!isFound && <OfflineBanner detail="A ResID lookup needs a connection." />}
      <LookupNotice result={result} quota={quota} />
      {!isFound && (
        <Button icon="search" label="Look up" isPending={isPending} onPress={handleSubmit} />
      )}
    </>
  );
}
