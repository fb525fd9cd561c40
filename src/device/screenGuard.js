import { preventScreenCaptureAsync } from 'expo-screen-capture';

export default {
  /** Call it after the first render: iOS needs a window to protect. */
  protect: () => preventScreenCaptureAsync(),
};
