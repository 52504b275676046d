import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
/** Source maps give paths from the repository root, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|scripts|server)\/|\.test\.tsx?$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Minification and Hermes bytecode are slow and do not change which files a bundle holds. */
function exportBundles(): void {
  const options = [
    '--source-maps',
    '--no-minify',
    '--no-bytecode',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...options, ...platformOptions]);
}

function listBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMapJson) => sourceMapSchema.parse(JSON.parse(sourceMapJson)).sources);
}

function checkBundle(platform: string): void {
  const sources = listBundleSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development files: ${developmentSources.join(', ')}`,
    );
  }
  console.log(`The ${platform} bundle has ${sources.length} modules and no development file.`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
