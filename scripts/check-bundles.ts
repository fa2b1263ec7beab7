// Run after `npm run bundle -- --source-maps`. Fails if a phone's bundle holds anything but the app.
import { readFileSync, statSync } from 'node:fs';

const OF_THE_APP = /^\/(node_modules|src|contract|assets)\/|^\/(index\.ts|global\.css)/;

const readJson = <Shape>(path: string): Shape => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android'] as const) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const files = sources.filter((source) => source.startsWith('/'));
  const strays = files.filter((file) => !OF_THE_APP.test(file));

  if (!files.includes('/index.ts')) throw new Error(`The ${platform} source map has no entry file`);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);

  const megabytes = (statSync(`dist/${bundle}`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode from ${files.length} files, all of the app`,
  );
}
