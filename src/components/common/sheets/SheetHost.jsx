import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const StackContext = createContext(null);

/** Puts a sheet on the stack of open ones. True while a later one covers it. */
export function useIsCovered() {
  const id = useId();
  const [stack, setStack] = useContext(StackContext);

  useEffect(() => {
    setStack(ids => [...ids, id]);
    return () => setStack(ids => ids.filter(other => other !== id));
  }, [id, setStack]);

  return stack.includes(id) && stack.at(-1) !== id;
}

/**
 * Draws sheets over its children, and leaves only the top one to screen readers.
 * They stay in the tree, because a native modal would cover the lock.
 */
export default function SheetHost({ children }) {
  const [stack, setStack] = useState([]);

  return (
    <StackContext value={[stack, setStack]}>
      <PortalProvider>
        <View
          collapsable={false}
          aria-hidden={stack.length > 0}
          style={styles.screens}
        >
          {children}
        </View>
      </PortalProvider>
    </StackContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
