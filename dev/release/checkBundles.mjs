// Exports both phone bundles, and fails if one is too large or holds development files.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
const ENTRY_SOURCE = '/index.tsx';
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|bench)\/|\.test\.tsx?$|\/node_modules\/(sql\.js|canvaskit-wasm|react-native-web)\//;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Returns the path of each platform's bundle. */
function exportBundles(extraArguments) {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      expoCliPath,
      'export',
      ...platformArguments,
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...extraArguments,
    ],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, 'metadata.json'));
  return PLATFORMS.map((platform) => join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}

function findSourceProblems(bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    return [
      `The source map of ${bundlePath} lacks ${ENTRY_SOURCE}, so its paths cannot be checked.`,
    ];
  }
  return sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `${bundlePath} contains ${source}.`);
}

function findSizeProblems(bundlePath) {
  const { size } = statSync(bundlePath);
  console.log(`${bundlePath}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
  return size > MAX_BUNDLE_BYTES
    ? [`${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`]
    : [];
}

const problems = [
  ...exportBundles(['--source-maps']).flatMap(findSourceProblems),
  // Without source maps the bytecode keeps its debug information, so this export is the larger one.
  ...exportBundles([]).flatMap(findSizeProblems),
];
if (existsSync(join(OUTPUT_DIRECTORY, 'preview.html'))) {
  problems.push(`The export copied dev/public into ${OUTPUT_DIRECTORY}.`);
}
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
