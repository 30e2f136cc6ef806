// Builds what a release ships, and fails when a part is too large or holds development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|e2e)(\/|$)|\.test\.tsx?$/;
const DEMO_PASSWORD = 'sitehour-demo';

const repositoryRoot = path.resolve(__dirname, '../..');
const outputDirectory = path.join(repositoryRoot, 'dist');

function exportPhoneBundles(): void {
  execFileSync('expo', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'], {
    cwd: repositoryRoot,
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function findDevelopmentCode(name: string, content: Buffer, sourcePaths: string[]): string[] {
  return [
    ...sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath)),
    ...(content.includes(DEMO_PASSWORD) ? ['the demo password'] : []),
  ].map((finding) => `${name} contains ${finding}`);
}

function checkPhoneBundle(platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) return [`${directory} has no .hbc file`];

  const bytecode = readFileSync(path.join(directory, fileName));
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(path.join(directory, `${fileName}.map`), 'utf8'),
  );
  const sourcePaths = sourceMap.sources.filter((source) => !source.includes('node_modules/'));
  const name = `${platform} bundle`;
  console.log(`${name}: ${formatMegabytes(bytecode.length)}, ${sourcePaths.length} own modules`);

  const failures = findDevelopmentCode(name, bytecode, sourcePaths);
  if (bytecode.toString('hex', 0, 8) !== HERMES_MAGIC) {
    failures.push(`${name} is not Hermes bytecode`);
  }
  if (!sourcePaths.some((sourcePath) => sourcePath.endsWith('src/App.tsx'))) {
    failures.push(`the source map of the ${name} does not list src/App.tsx`);
  }
  if (bytecode.length > MAX_BUNDLE_BYTES) {
    failures.push(`${name} exceeds ${formatMegabytes(MAX_BUNDLE_BYTES)}`);
  }
  return failures;
}

function checkServerBinary(): string[] {
  const options = { cwd: path.join(repositoryRoot, 'server'), encoding: 'utf8' } as const;
  const binaryPath = path.join(outputDirectory, 'sitehour');
  execFileSync('go', ['build', '-o', binaryPath, './cmd/sitehour'], options);
  const binary = readFileSync(binaryPath);
  const packagePaths = execFileSync('go', ['list', '-deps', './cmd/sitehour'], options)
    .split('\n')
    .filter((packagePath) => packagePath.startsWith('sitehour/'));
  console.log(
    `server binary: ${formatMegabytes(binary.length)}, ${packagePaths.length} own packages`,
  );
  return findDevelopmentCode('server binary', binary, packagePaths);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

exportPhoneBundles();
const failures = [
  ...checkPhoneBundle('ios'),
  ...checkPhoneBundle('android'),
  ...checkServerBinary(),
];
if (failures.length > 0) {
  console.error(failures.join('\n'));
  process.exit(1);
}
console.log('The release holds no development code.');
