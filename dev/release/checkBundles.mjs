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

function exportBundles() {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      expoCliPath,
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

function findBundleProblems(platform) {
  const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `The ${platform} bundle contains ${source}.`);
  if (!sources.includes(ENTRY_SOURCE)) {
    problems.push(
      `The ${platform} source map lacks ${ENTRY_SOURCE}, so its paths cannot be checked.`,
    );
  }
  if (size > MAX_BUNDLE_BYTES) {
    problems.push(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  return problems;
}

exportBundles();

const problems = PLATFORMS.flatMap(findBundleProblems);
if (existsSync(join(OUTPUT_DIRECTORY, 'preview.html'))) {
  problems.push(`The export copied dev/public into ${OUTPUT_DIRECTORY}.`);
}
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
