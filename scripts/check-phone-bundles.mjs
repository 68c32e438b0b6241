// Fails if a bundle from `npm run build:phone` contains a module from dev/, test/ or bench/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`dist/${fileMetadata[platform].bundle}.map`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
  assert.ok(sources.includes('/src/phone/phone.ts'), `The ${platform} bundle lacks the adapters`);
  assert.deepEqual(forbiddenSources, []);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
