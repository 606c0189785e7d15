import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import type { ContentFile } from '../repositories/contentRepository';

export async function createContentFile(body: Buffer | string): Promise<ContentFile> {
  return { hash: hash('sha256', body), gzipBody: await promisify(gzip)(body) };
}

export function decompressContentFile({ gzipBody }: ContentFile): Promise<Buffer> {
  return promisify(gunzip)(gzipBody);
}

export async function parseContentFile<Value>(file: ContentFile): Promise<Value> {
  return JSON.parse((await decompressContentFile(file)).toString());
}
