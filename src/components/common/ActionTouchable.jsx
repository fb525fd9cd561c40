import useAction from '../../hooks/useAction';
import useOnline from '../../hooks/useOnline';
import Touchable from './Touchable';

/**
 * What every button does, whatever it looks like: it acts once for a double
 * tap, and is off while busy or while it lacks the network that it needs.
 */
export default function ActionTouchable({
  onPress,
  busy,
  disabled,
  needsNetwork,
  children,
  ...props
}) {
  const online = useOnline();
  const [run, isRunning] = useAction(onPress);
  const isBusy = Boolean(busy) || isRunning;

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy || (needsNetwork && !online)}
      onPress={() => {
        run();
      }}
      {...props}
    >
      {children(isBusy)}
    </Touchable>
  );
}
