import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { TEST_NOW } from '../../dev/testing/moment';
import { runCleanUps } from './cleanUp';
import { setNow } from './clock';

// Only a test that fails waits this long, so a busy machine can be given room.
jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 20_000 });

// React Native's preset has the text doubled.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

beforeEach(async () => {
  // Replies from a real server arrive outside act(), as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await setNow(TEST_NOW);
});

afterEach(runCleanUps);
