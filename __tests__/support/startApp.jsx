import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import App from '../../App';
import createDevice from '../../dev/device';
import startFaults from '../../dev/faults/startFaults';
import toast from '../../src/utils/toast';
import { afterThisTest } from './cleanUp';
import { apiUrl } from './server';

/** One run of the app's process, from launch until `kill`. */
export default async function startApp(disk, { offline = false, prepare }) {
  const device = createDevice(disk);
  const faults = await startFaults({ apiUrl });

  function setOnline(online) {
    faults.setReachable(online);
    device.network.setConnected(online);
  }

  setOnline(!offline);
  await prepare?.(device, faults);
  const { unmount } = render(<App device={device} apiUrl={faults.url} />);

  async function kill() {
    const closed = faults.close();
    toast.dismiss();
    unmount();
    await closed;
  }

  afterThisTest(kill);
  const { store } = screen.UNSAFE_getByType(Provider).props;
  const services = store.dispatch((dispatch, getState, extra) => extra);
  return { device, disk, faults, store, services, setOnline, kill };
}
