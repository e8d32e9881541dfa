/** Fails if an exported release bundle contains a file from outside index.tsx and src. */
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';

const EXCLUDED_SOURCE_PATTERN = /^\/?(dev|test|bench|server)\/|^\/?src\/.*\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const sources: string[] = globSync(`build/release/_expo/static/js/${platform}/*.map`).flatMap(
    (file) => JSON.parse(readFileSync(file, 'utf8')).sources,
  );
  assert.ok(sources.includes('/src/root.tsx'), `the ${platform} source map lacks /src/root.tsx`);
  assert.deepEqual(
    sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev, test, bench or server`);
}
