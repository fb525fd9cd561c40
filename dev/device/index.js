import createAppState from './appState.js';
import createAttachments from './attachments/index.js';
import createAudio from './audio/index.js';
import createBrowser from './browser.js';
import createCipher from './cipher.js';
import createCrashReporter from './crashReporter.js';
import DatePicker from './DatePicker.jsx';
import createFiles from './files.js';
import Gradient from './Gradient.jsx';
import createKeystore from './keystore.js';
import createLinks from './links.js';
import createNetwork from './network.js';
import createNotifications from './notifications.js';
import createPushService from './pushService.js';
import RichTextInput from './RichTextInput.jsx';
import createScreenGuard from './screenGuard.js';
import createShare from './share.js';
import createStorage from './storage.js';
import createUnlock from './unlock.js';
import createVideo from './video/index.js';

/**
 * A stand-in for every adapter that index.js hands to the app. What the phone
 * would keep goes in `disk`, a Map of strings; pass the same one to "restart".
 */
export default function createDevice(disk = new Map()) {
  const files = createFiles(disk);
  return {
    appState: createAppState(),
    attachments: createAttachments(files),
    audio: createAudio(files),
    browser: createBrowser(),
    cipher: createCipher(),
    crashReporter: createCrashReporter(),
    files,
    keystore: createKeystore(disk),
    links: createLinks(),
    network: createNetwork(),
    notifications: createNotifications(),
    pushService: createPushService(),
    screenGuard: createScreenGuard(),
    share: createShare(),
    storage: createStorage(disk),
    unlock: createUnlock(),
    video: createVideo(),
    DatePicker,
    Gradient,
    RichTextInput,
  };
}
