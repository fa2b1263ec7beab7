import { createHash } from 'node:crypto';

export const sha256 = (content: string | Buffer) => createHash('sha256').update(content).digest();

/** A short name that is the same for the same content, and safe in a URL. */
export const fingerprint = (content: string | Buffer) => sha256(content).toString('hex', 0, 16);
