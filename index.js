// First, because it gives uuid its source of random numbers.
import cipher from './src/device/cipher';

import { registerRootComponent } from 'expo';
import App from './App';
import apiUrl from './src/device/apiUrl';
import appState from './src/device/appState';
import attachments from './src/device/attachments';
import audio from './src/device/audio';
import browser from './src/device/browser';
import crashReporter from './src/device/crashReporter';
import DatePicker from './src/device/DatePicker';
import files from './src/device/files';
import Gradient from './src/device/Gradient';
import keystore from './src/device/keystore';
import links from './src/device/links';
import network from './src/device/network';
import notifications from './src/device/notifications';
import pushService from './src/device/pushService';
import RichTextInput from './src/device/RichTextInput';
import screenGuard from './src/device/screenGuard';
import share from './src/device/share';
import storage from './src/device/storage';
import unlock from './src/device/unlock';
import video from './src/device/video';

const device = {
  appState,
  attachments,
  audio,
  browser,
  cipher,
  crashReporter,
  files,
  keystore,
  links,
  network,
  notifications,
  pushService,
  screenGuard,
  share,
  storage,
  unlock,
  video,
  DatePicker,
  Gradient,
  RichTextInput,
};

function Chicory() {
  return <App device={device} apiUrl={apiUrl} />;
}

registerRootComponent(Chicory);
