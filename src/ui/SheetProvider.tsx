import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Draws every Sheet above `children`, and hides `children` from TalkBack while one is open: only iOS has `aria-modal`. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <PortalProvider>
        <View
          testID="sheet-underlay"
          // A collapsable view would reparent every screen when the prop below changes.
          collapsable={false}
          importantForAccessibility={
            openCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.underlay}
        >
          {children}
        </View>
      </PortalProvider>
    </SetOpenCountContext>
  );
}

/** Counts the calling sheet as open while `isOpen` is true. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenCount = useContext(SetOpenCountContext);
  if (!setOpenCount) {
    throw new Error('SheetProvider is missing above this component');
  }
  useEffect(() => {
    if (isOpen) {
      setOpenCount(count => count + 1);
      return () => setOpenCount(count => count - 1);
    }
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
