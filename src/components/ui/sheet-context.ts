import { createContext, type ReactElement, use } from 'react';

export const OpenSheetContext = createContext<((content: ReactElement) => void) | null>(null);
export const IsSheetOpenContext = createContext(false);
export const CloseSheetContext = createContext<(() => void) | null>(null);

/** A function that shows its argument in a bottom sheet, in place of any that is open. */
export function useOpenSheet() {
  const open = use(OpenSheetContext);
  if (!open) throw new Error('useOpenSheet needs a SheetHost above it');
  return open;
}

export function useCloseSheet() {
  const close = use(CloseSheetContext);
  if (!close) throw new Error("useCloseSheet is for a sheet's content");
  return close;
}

export const useIsSheetOpen = () => use(IsSheetOpenContext);

export const useIsInSheet = () => use(CloseSheetContext) !== null;
