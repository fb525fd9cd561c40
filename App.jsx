import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/hooks/useServices';
import SessionScreens from './src/screens/auth/SessionScreens';
import LockedFrame from './src/screens/lock/LockedFrame';
import createServices, { startServices } from './src/services/createServices';
import createStore, { startStore } from './src/store/createStore';

export default function App({ device, apiUrl }) {
  const [services] = useState(() => createServices({ device, apiUrl }));
  const [store] = useState(() => createStore(services));

  useEffect(() => startStore(store, services), [store, services]);
  useEffect(() => startServices(services), [services]);

  // iOS can protect only a window that has been drawn.
  useEffect(() => {
    device.screenGuard.protect();
  }, [device]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <LockedFrame>
          <SessionScreens />
        </LockedFrame>
      </Provider>
    </ServicesContext>
  );
}
