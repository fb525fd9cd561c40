// First, as styles copy the text sizes while the app loads.
import './textSize.js';
import { registerRootComponent } from 'expo';
import App from '../../App.jsx';
import pushService from '../../src/device/pushService.js';
import createDevice from '../device/index.js';
import DatePicker from './BrowserDatePicker.jsx';
import RichTextInput from './BrowserRichTextInput.jsx';
import showControls from './ControlPanel.jsx';
import openDisk from './disk.js';
import loadFonts from './fonts.js';

// Playwright names its API at run time, so that one bundle serves any port.
const apiUrl = window.CHICORY_API_URL ?? process.env.EXPO_PUBLIC_API_URL;

async function start() {
  const [disk] = await Promise.all([openDisk(), loadFonts()]);
  // For these, a browser can do better than the stand-ins that Jest uses.
  const device = {
    ...createDevice(disk),
    pushService,
    DatePicker,
    RichTextInput,
  };
  registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
  showControls({ device, apiUrl });
  // For Playwright and the browser's console, which steer the stand-ins too.
  window.device = device;
}

start();
