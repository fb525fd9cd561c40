import { RefreshControl } from 'react-native';
import useAction from '../../hooks/useAction';
import { colors } from '../../theme';

/** Pull to refresh. It spins for a pull only, never for a reload in the background. */
export default function useRefreshControl(onRefresh) {
  const [refresh, refreshing] = useAction(onRefresh);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      colors={[colors.brand]}
      tintColor={colors.brand}
    />
  );
}
