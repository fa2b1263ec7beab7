import type { ReactNode } from 'react';

import { PermissionPrompt } from '@/components/ringing/permission-prompt';
import { LockGate } from '@/components/sign-in/lock-gate';
import { SheetHost } from '@/components/ui/sheet-host';
import { ShiftContext } from '@/hooks/use-shift';
import { useSession } from '@/hooks/use-stores';

import { Announcer } from './announcer';
import { DestinationOpener } from './destination-opener';

export function SignedInShell({ children }: { children: ReactNode }) {
  const shift = useSession((session) => session.shift);
  if (!shift) return null;

  return (
    <ShiftContext value={shift}>
      <SheetHost>
        <LockGate>
          {children}
          <Announcer />
          <DestinationOpener />
          <PermissionPrompt />
        </LockGate>
      </SheetHost>
    </ShiftContext>
  );
}
