import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { View } from 'react-native';

/** The ids of the visible sheets, topmost last. */
type SheetStack = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const SheetStackContext = createContext<SheetStack | null>(null);

/** Registers the caller as a visible sheet, and returns whether a later sheet covers it. */
export function useIsSheetCovered(): boolean {
  const sheetStack = use(SheetStackContext);
  if (!sheetStack) {
    throw new Error('useIsSheetCovered requires a SheetProvider ancestor');
  }
  const [sheetIds, setSheetIds] = sheetStack;
  const sheetId = useId();
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return sheetIds.slice(0, -1).includes(sheetId);
}

/** Shows sheets above `children`, and hides `children` from TalkBack, which has no modal views. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const sheetStack = useState<string[]>([]);
  const [sheetIds] = sheetStack;
  return (
    <SheetStackContext value={sheetStack}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetIds.length > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}
