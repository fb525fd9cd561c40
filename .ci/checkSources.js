// Fails if a bundle's source map names a file that must not reach a phone.
const assert = require('node:assert/strict');
const fs = require('node:fs');

const UNSHIPPED =
  /^\/(dev|bench|e2e|__tests__|server|node_modules\/react-native-web)\//;

const [mapPath] = process.argv.slice(2);
const sources = JSON.parse(fs.readFileSync(mapPath)).sources.map(source =>
  source.replace(process.cwd(), ''),
);
const unshipped = sources.filter(source => UNSHIPPED.test(source));

assert(
  sources.includes('/App.jsx'),
  `${mapPath} has paths in an unknown form.`,
);
assert(unshipped.length === 0, `In the bundle: ${unshipped.join(', ')}`);
