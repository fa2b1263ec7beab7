import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { describeApi } from '@server/http/openapi';

const filepath = 'docs/openapi.json';

async function main() {
  const json = JSON.stringify(await describeApi());
  await writeFile(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));
  console.log(`Wrote ${filepath}`);
}

void main();
