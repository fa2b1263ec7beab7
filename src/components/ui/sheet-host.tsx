import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Sheet } from './sheet';
import { IsSheetOpenContext, OpenSheetContext } from './sheet-context';

interface OpenSheet {
  id: number;
  content: ReactElement;
  /** The screen that it was opened over. It closes when another comes up. */
  pathname: string;
}

/** Shows one sheet at a time above its children. */
export function SheetHost({ children }: { children: ReactNode }) {
  const pathname = usePathname();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  if (sheet && sheet.pathname !== pathname) setSheet(null);

  const open = useCallback(
    (content: ReactElement) => {
      Keyboard.dismiss();
      setSheet((last) => ({ id: (last?.id ?? 0) + 1, content, pathname }));
    },
    [pathname],
  );

  // A reply may come after its sheet has gone, and must not close the next one.
  const close = useCallback(() => setSheet((shown) => (shown === sheet ? null : shown)), [sheet]);

  return (
    <OpenSheetContext value={open}>
      <View className="flex-1" aria-hidden={sheet !== null} collapsable={false}>
        <IsSheetOpenContext value={sheet !== null}>{children}</IsSheetOpenContext>
      </View>
      {sheet && (
        <Sheet key={sheet.id} onClose={close}>
          {sheet.content}
        </Sheet>
      )}
    </OpenSheetContext>
  );
}
