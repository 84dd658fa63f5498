import { useState, type ReactNode } from 'react';

import { ConfirmSheet, MenuGroup, MenuRow, Notice } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useSession';
import { describeUnsyncedChanges } from '@/lib/account/unsynced-changes';

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const account = useAccount();
  const { signOut } = useSession();
  const unsyncedChanges = describeUnsyncedChanges(account.localData);
  const hasUnsyncedChanges = unsyncedChanges.length > 0;

  return (
    <ConfirmSheet
      title="Sign out?"
      message="Saved maps and notes are removed from this phone. They come back when you sign in again."
      confirmLabel={hasUnsyncedChanges ? 'Sign out anyway' : 'Sign out'}
      onConfirm={() => signOut(account)}
      onClose={onClose}
    >
      {hasUnsyncedChanges && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={`Not sent yet, and lost if you sign out: ${unsyncedChanges.join(', ')}.`}
        />
      )}
    </ConfirmSheet>
  );
}

function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const account = useAccount();
  const { deleteAccount } = useSession();

  return (
    <ConfirmSheet
      title="Delete your account?"
      message="This removes your notes, saved properties, surveys, ResID lookup history and unpublished uploads, and signs you out everywhere. Maps that were published stay, with no link to you."
      confirmLabel="Delete my account"
      onConfirm={() => deleteAccount(account)}
      onClose={onClose}
    >
      <Notice tone="danger" icon="warning-outline" message="This can't be undone." />
    </ConfirmSheet>
  );
}

export function AccountMenu(): ReactNode {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <MenuGroup title="Account">
        <MenuRow
          icon="log-out-outline"
          tone="neutral"
          title="Sign out"
          onPress={() => setOpenSheet('signOut')}
        />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </MenuGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
