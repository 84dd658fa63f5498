import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const MOBILE_DIRECTORY = new URL('../../mobile/', import.meta.url);
const EXPO_CLI_PATH = createRequire(MOBILE_DIRECTORY).resolve('expo/bin/cli');
/** The Linux build of the Hermes compiler exists only for x64. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
/** Metro caches inlined EXPO_PUBLIC_* values in TMPDIR, and a release build must not reuse these. */
const CACHE_DIRECTORY = path.join(tmpdir(), 'whichdoor-bundle-cache');

async function runExpo(args, environment = {}) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      TMPDIR: CACHE_DIRECTORY,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      ...environment,
    },
  });
  return stdout;
}

async function readExport(outputDirectory, platform) {
  const readJson = async (name) => JSON.parse(await readFile(path.join(outputDirectory, name)));
  const { fileMetadata } = await readJson('metadata.json');
  const { sources, sourcesContent } = await readJson(`${fileMetadata[platform].bundle}.map`);
  const assets = Object.values(await readJson('assetmap.json'));
  return {
    modules: sources.map((filePath, index) => ({ filePath, source: sourcesContent[index] })),
    assetNames: assets.map(({ name, type }) => `${name}.${type}`),
  };
}

/** Exports the release bundle. Each module's `filePath` is relative to the repository root. */
export async function exportBundle(platform) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), `whichdoor-${platform}-`));
  const flags = ['--platform', platform, '--source-maps', '--dump-assetmap'];
  if (!HAS_HERMES_COMPILER) flags.push('--no-bytecode');
  try {
    await runExpo(['export', '--output-dir', outputDirectory, ...flags]);
    return await readExport(outputDirectory, platform);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

/** Returns the native configuration that `expo prebuild` would generate under `environment`. */
export async function introspectConfig(environment) {
  const output = await runExpo(['config', '--type', 'introspect', '--json'], environment);
  const { _internal, ...config } = JSON.parse(output);
  const { ios, android } = _internal.modResults;
  return {
    config,
    infoPlist: ios.infoPlist,
    manifest: android.manifest.manifest,
    gradleProperties: android.gradleProperties,
  };
}
