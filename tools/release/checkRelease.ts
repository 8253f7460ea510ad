// Checks as much of a release build as possible without Xcode or the Android SDK.
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { findForbiddenSources, getBundledPackageNames } from './bundleSources';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/release');

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });
const autolinkingSchema = z.object({
  project: z.object({
    android: z.object({ applicationId: z.literal('app.katori') }),
    ios: z.object({
      xcodeProject: z.object({ name: z.string().startsWith('Katori.') }),
      automaticPodsInstallation: z.literal(true),
    }),
  }),
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});
type Autolinking = z.infer<typeof autolinkingSchema>;

function runReactNative(command: string, options: Record<string, string> = {}): string {
  const cliPath = path.join(MODULE_DIRECTORY, 'react-native/cli.js');
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { status, stdout } = spawnSync(process.execPath, [cliPath, command, ...optionArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'app'),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    throw new Error(`react-native ${command} exited with status ${status}:\n${stdout}`);
  }
  return stdout;
}

function assertEmpty(values: string[], description: string): void {
  if (values.length > 0) {
    throw new Error(`${description}: ${values.join(', ')}`);
  }
}

/** Returns the `sources` of the bundle's source map. */
function buildBundle(platform: Platform, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // Gradle and Xcode also skip minification, because hermesc optimises the bundle.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(OUTPUT_DIRECTORY, `${platform}-assets`),
  });
  return sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8'))).sources;
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const compilerPath = `${MODULE_DIRECTORY}/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

/** Hoisting lets the app import a native package that app/package.json omits and so never links. */
function findUnlinkedPackages(
  platform: Platform,
  sources: string[],
  autolinking: Autolinking,
): string[] {
  return getBundledPackageNames(sources).filter(packageName => {
    const isNative = existsSync(path.join(MODULE_DIRECTORY, packageName, 'android/build.gradle'));
    return isNative && !autolinking.dependencies[packageName]?.platforms[platform];
  });
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const autolinking = autolinkingSchema.parse(JSON.parse(runReactNative('config')));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sources = buildBundle(platform, bundlePath);
  assertEmpty(
    findForbiddenSources(sources, ROOT_DIRECTORY),
    `The ${platform} bundle contains files that must not ship`,
  );
  assertEmpty(
    findUnlinkedPackages(platform, sources, autolinking),
    `The ${platform} bundle imports native packages that are not autolinked`,
  );
  runReactNative('codegen', { platform, outputPath: path.join(OUTPUT_DIRECTORY, 'codegen') });
  const megabytes = (compileBytecode(bundlePath) / 1e6).toFixed(1);
  console.log(`${platform}: passed (${sources.length} modules, ${megabytes} MB of bytecode)`);
}
