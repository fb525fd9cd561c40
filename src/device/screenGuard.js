import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { v4 as uuid } from 'uuid';

export default {
  // The library skips a key it has seen, and iOS may have replaced the window since.
  protect: () => preventScreenCaptureAsync(uuid()),
};
