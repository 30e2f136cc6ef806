// Jest's transformer. With an empty cache, Babel alone would take most of the suite's time.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const TRANSFORMER_VERSION = esbuild.version + readFileSync(__filename, 'utf8');
const LIBRARY_PATH_PATTERN = /\/node_modules\//;
const FLOW_LIBRARY_PATH_PATTERN = /\/node_modules\/(react-native|@react-native(-community)?)\//;

function createBabelTransformer(platform) {
  return babelJest.createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });
}

const babelTransformers = {
  ios: createBabelTransformer('ios'),
  android: createBabelTransformer('android'),
};

/** Libraries need only their syntax lowered, unless it is Flow, which esbuild cannot parse. */
function transformWithEsbuild(source, filePath, platform) {
  const extension = path.extname(filePath).slice(1);
  const { code } = esbuild.transformSync(source, {
    loader: extension === 'js' ? 'jsx' : extension,
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    supported: { 'dynamic-import': false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
  return { code };
}

/** Jest caches per project. This cache lets the second platform reuse the first one's output. */
function transformWithBabel(source, filePath, options, platform) {
  // Outside a release build, EXPO_OS is all that Babel inlines per platform.
  const transformer = babelTransformers[source.includes('EXPO_OS') ? platform : 'ios'];
  const cacheKey = transformer.getCacheKey(source, filePath, { ...options, configString: '' });
  const cachePath = path.join(options.config.cacheDirectory, 'babel', `${cacheKey}.json`);
  if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));

  const output = transformer.process(source, filePath, options);
  // Renamed into position, so that another worker never reads half a file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(path.dirname(cachePath), { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(output));
  renameSync(temporaryPath, cachePath);
  return output;
}

exports.createTransformer = ({ platform }) => ({
  getCacheKey(source, filePath, options) {
    const configString = options.configString + TRANSFORMER_VERSION;
    return babelTransformers[platform].getCacheKey(source, filePath, { ...options, configString });
  },
  process(source, filePath, options) {
    const needsBabel =
      !LIBRARY_PATH_PATTERN.test(filePath) || FLOW_LIBRARY_PATH_PATTERN.test(filePath);
    return needsBabel
      ? transformWithBabel(source, filePath, { ...options, instrument: false }, platform)
      : transformWithEsbuild(source, filePath, platform);
  },
});
