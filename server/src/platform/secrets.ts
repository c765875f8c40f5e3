import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

export const sha256 = (content: string | Buffer) => hash('sha256', content, 'base64url');
