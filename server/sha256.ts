import { hash } from 'node:crypto';

export const sha256 = (content: string | Buffer) => hash('sha256', content, 'buffer');

/** A short name that is the same for the same content, and safe in a URL. */
export const fingerprint = (content: string | Buffer) => sha256(content).toString('hex', 0, 16);
