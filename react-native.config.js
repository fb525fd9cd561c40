const fs = require('node:fs');
const path = require('node:path');

const exists = file => fs.existsSync(path.join(__dirname, file));

// Firebase fails a native build that lacks its config file. `null` unlinks it.
const platforms = {};
if (!exists('android/app/google-services.json')) {
  platforms.android = null;
}
if (!exists('ios/GoogleService-Info.plist')) {
  platforms.ios = null;
}

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
