// Fails if autolinking misses a dependency that has native code.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const { dependencies } = require('../package.json');
const overrides = require('../react-native.config').dependencies;

const [platform, configPath] = process.argv.slice(2);
const linked = JSON.parse(fs.readFileSync(configPath)).dependencies;

const isNativeLibrary = name =>
  name !== 'react-native' &&
  fs
    .readdirSync(`node_modules/${name}`)
    .some(file => file.endsWith('.podspec'));
const isUnlinkedOnPurpose = name =>
  overrides[name]?.platforms[platform] === null;

const missed = Object.keys(dependencies).filter(
  name => isNativeLibrary(name) && !isUnlinkedOnPurpose(name) && !linked[name],
);

assert(missed.length === 0, `Not linked for ${platform}: ${missed.join(', ')}`);
console.log(`${platform}: ${Object.keys(linked).length} libraries linked`);
