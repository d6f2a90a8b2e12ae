// Checks the output of `npm run export:native`: its size, and that it holds no development code.
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench)\/|^\/?src\/.*\.test\./;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

const metadata: ExportMetadata = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = `dist/${metadata.fileMetadata[platform].bundle}`;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);

  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The source map of ${bundlePath} does not list /src/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`${bundlePath} has ${size} bytes; MAX_BUNDLE_BYTES is ${MAX_BUNDLE_BYTES}`);

  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, no development code`);
}
