import { buffer } from 'node:stream/consumers';
import { OperatorError } from '../settings';
import { unlessMissing, type FileStore } from './file-store';

/** `address` is `https://KEY:SECRET@host/bucket`, with an optional `?region=`. */
export async function openS3Store(address: string): Promise<FileStore> {
  const { Client } = await import('minio');
  const url = new URL(address);
  const bucket = url.pathname.slice(1);
  const client = new Client({
    endPoint: url.hostname,
    port: Number(url.port) || undefined,
    useSSL: url.protocol === 'https:',
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? undefined,
  });
  const exists = await client.bucketExists(bucket).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`S3_URL cannot be used: ${error.message || error.code}`);
  });
  if (!exists) throw new OperatorError(`S3_URL names the bucket "${bucket}", which does not exist`);

  return {
    put: async (name, content) => void (await client.putObject(bucket, name, content)),
    get: (name) => client.getObject(bucket, name).then(buffer, unlessMissing),
    remove: (name) => client.removeObject(bucket, name),
  };
}
