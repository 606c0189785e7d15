import type { Response } from 'express';

import { type CompressedJson, decompressJson } from '../compressedJson';

export async function sendCompressedJson(response: Response, json: CompressedJson): Promise<void> {
  // The ETag is weak because the encoding changes the transferred bytes.
  response.type('json').vary('Accept-Encoding').set('ETag', `W/"${json.hash}"`);
  if (response.req.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(json.gzipBody);
  } else {
    response.send(await decompressJson(json));
  }
}
