const { createHash } = require('node:crypto');
const { relative } = require('node:path');
const babelJest = require('babel-jest');

const COMPILER = [
  require('../../babel.config'),
  require('babel-preset-expo/package.json').version,
  require('react-native-worklets/package.json').version,
];

/**
 * babel-jest, cached without the checkout's path. Compiling React Native takes
 * a minute, and this way each clone on a machine starts warm.
 */
exports.createTransformer = ({ platform }) => ({
  ...babelJest.createTransformer({ caller: { platform } }),

  getCacheKey(source, path, { config, instrument }) {
    const file = relative(config.rootDir, path);
    return createHash('sha1')
      .update(JSON.stringify([COMPILER, platform, file, instrument]))
      .update(source)
      .digest('hex');
  },
});
