import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

export const SHEET_ANIMATION_MS = 220;

interface SheetContextValue {
  isHidden: boolean;
  presentedId: string | null;
  setPresentedId: Dispatch<SetStateAction<string | null>>;
}

const SheetContext = createContext<SheetContextValue | null>(null);

/** A sheet is a native modal, above every view, so the app lock hides it through `isHidden`. */
export function SheetProvider({
  isHidden,
  children,
}: PropsWithChildren<{ isHidden: boolean }>) {
  const [presentedId, setPresentedId] = useState<string | null>(null);
  const value = useMemo(
    () => ({ isHidden, presentedId, setPresentedId }),
    [isHidden, presentedId],
  );
  return <SheetContext value={value}>{children}</SheetContext>;
}

/**
 * Returns whether the calling sheet's modal is visible, which lasts until its exit animation ends.
 * iOS presents one modal at a time, so a sheet waits until the previous one has closed.
 */
export function useSheetVisibility(isOpen: boolean): boolean {
  const context = useContext(SheetContext);
  if (!context) {
    throw new Error('Sheet must be rendered inside a SheetProvider.');
  }
  const { isHidden, presentedId, setPresentedId } = context;
  const id = useId();
  const isPresented = presentedId === id;

  useEffect(() => {
    if (isOpen && presentedId === null) {
      setPresentedId(currentId => currentId ?? id);
    }
  }, [id, isOpen, presentedId, setPresentedId]);

  useEffect(() => {
    if (isOpen || !isPresented) {
      return undefined;
    }
    const timer = setTimeout(() => setPresentedId(null), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isPresented, setPresentedId]);

  useEffect(
    () => () =>
      setPresentedId(currentId => (currentId === id ? null : currentId)),
    [id, setPresentedId],
  );

  return isPresented && !isHidden;
}
