import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';

const PAGE = path.join(__dirname, 'page');
const MARK = path.join(__dirname, '../../assets/mark.svg');

/** Bundles the console's page in memory, and serves it. */
export async function pageRoutes(app: FastifyInstance) {
  const serve = (url: string, contentType: string, text: string) =>
    app.get(url, (_request, reply) => reply.type(`${contentType}; charset=utf-8`).send(text));

  const { outputFiles } = await build({
    entryPoints: [path.join(PAGE, 'main.tsx'), path.join(PAGE, 'main.css')],
    outdir: PAGE,
    write: false,
    bundle: true,
    loader: { '.ttf': 'dataurl' },
  });
  for (const file of outputFiles) {
    const { base, ext } = path.parse(file.path);
    serve(`/${base}`, ext === '.css' ? 'text/css' : 'text/javascript', file.text);
  }
  serve('/', 'text/html', await readFile(path.join(PAGE, 'index.html'), 'utf8'));
  serve('/mark.svg', 'image/svg+xml', await readFile(MARK, 'utf8'));
}
