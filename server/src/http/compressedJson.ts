import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** A response body that is serialized and compressed once and sent many times. */
export interface CompressedJson {
  gzipBytes: Buffer;
  contentHash: string;
}

export async function compressJson(value: unknown): Promise<CompressedJson> {
  const json = JSON.stringify(value);
  return { gzipBytes: await promisify(gzip)(json), contentHash: hash('sha256', json, 'base64url') };
}

export async function sendCompressedJson(
  request: FastifyRequest,
  reply: FastifyReply,
  { gzipBytes, contentHash }: CompressedJson
): Promise<FastifyReply> {
  reply.headers({
    // The ETag is weak because both encodings share it.
    etag: `W/"${contentHash}"`,
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding',
  });
  if (request.headers['if-none-match']?.includes(`"${contentHash}"`)) {
    return reply.code(304).send();
  }
  reply.type('application/json; charset=utf-8');
  if (negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) {
    return reply.header('content-encoding', 'gzip').send(gzipBytes);
  }
  return reply.send(await promisify(gunzip)(gzipBytes));
}
