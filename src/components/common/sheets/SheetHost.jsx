import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const CoverContext = createContext(null);

/** Hides the screens from screen readers for as long as the caller is mounted. */
export function useCoverScreens() {
  const cover = useContext(CoverContext);
  useEffect(() => cover(), [cover]);
}

/** Draws sheets over its children. They stay in the tree, as a native modal would cover the lock. */
export default function SheetHost({ children }) {
  const [openCount, setOpenCount] = useState(0);

  const cover = useCallback(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, []);

  return (
    <CoverContext value={cover}>
      <View style={styles.fill}>
        <PortalProvider>
          <View
            collapsable={false}
            aria-hidden={openCount > 0}
            style={styles.fill}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
    </CoverContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
