import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

/** A response body that is compressed once and sent many times. */
export interface CompressedJson {
  /** The hexadecimal SHA-256 digest of the uncompressed bytes. */
  hash: string;
  gzipBody: Buffer;
}

export function calculateHash(body: Buffer | string): string {
  return hash('sha256', body);
}

export async function compressJson(body: Buffer | string): Promise<CompressedJson> {
  return { hash: calculateHash(body), gzipBody: await promisify(gzip)(body) };
}

export function decompressJson({ gzipBody }: CompressedJson): Promise<Buffer> {
  return promisify(gunzip)(gzipBody);
}

export async function parseCompressedJson<Value>(json: CompressedJson): Promise<Value> {
  return JSON.parse((await decompressJson(json)).toString());
}
