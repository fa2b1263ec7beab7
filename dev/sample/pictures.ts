import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export interface Picture {
  contentType: string;
  bytes: Buffer;
}

let pictures: ReturnType<typeof rasteriseAll> | undefined;

/** Every resident's and device's drawing as a JPEG, since the server takes no SVG. */
export const samplePictures = () => (pictures ??= rasteriseAll());

/**
 * The server turns off sharp's SVG reader for its whole process, which the stand-in may share.
 * So the drawings are read in a process of their own.
 */
async function rasteriseAll(): Promise<(Picture & { id: string })[]> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', require.resolve('./rasterise')],
    { maxBuffer: Infinity },
  );
  const pairs: [id: string, base64: string][] = JSON.parse(stdout);
  return pairs.map(([id, base64]) => ({
    id,
    contentType: 'image/jpeg',
    bytes: Buffer.from(base64, 'base64'),
  }));
}
