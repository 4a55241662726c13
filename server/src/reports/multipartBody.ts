import type { FastifyMultipartOptions } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { HttpError } from '../http/problems';

const MAX_REPORT_BYTES = 16 * 1024;
const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const MAX_PART_HEADER_BYTES = 4 * 1024;
const MAX_BODY_BYTES = MAX_REPORT_BYTES + MAX_PHOTO_BYTES + MAX_PART_HEADER_BYTES;

const MAX_BYTES_BY_PART_NAME = new Map([
  ['report', MAX_REPORT_BYTES],
  ['photo', MAX_PHOTO_BYTES],
]);

export const MULTIPART_OPTIONS: FastifyMultipartOptions = {
  // Clients send `report` as a text field, a JSON field or a file. All three are read as bytes.
  isPartAFile: () => true,
  // A part is truncated one byte above the largest limit, so that `validateParts` rejects it.
  limits: { parts: MAX_BYTES_BY_PART_NAME.size, fileSize: MAX_PHOTO_BYTES + 1 },
  throwFileSizeLimit: false,
};

interface Part {
  name: string;
  content: Buffer;
}

interface MultipartBody {
  report: unknown;
  photo: Buffer | null;
}

function validateContentLength(request: FastifyRequest): void {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > MAX_BODY_BYTES) {
    throw new HttpError(
      413,
      `photo: must have at most ${MAX_PHOTO_BYTES} bytes, received Content-Length ${contentLength}`
    );
  }
}

async function readParts(request: FastifyRequest): Promise<Part[]> {
  const parts: Part[] = [];
  for await (const file of request.files()) {
    parts.push({ name: file.fieldname, content: await file.toBuffer() });
  }
  return parts;
}

function validateParts(parts: Part[]): void {
  for (const { name, content } of parts) {
    const maxBytes = MAX_BYTES_BY_PART_NAME.get(name);
    if (maxBytes === undefined) {
      throw new HttpError(400, `body: parts must be named report or photo, received "${name}"`);
    }
    if (parts.filter(part => part.name === name).length > 1) {
      throw new HttpError(400, `${name}: must occur once`);
    }
    if (content.length > maxBytes) {
      throw new HttpError(413, `${name}: must have at most ${maxBytes} bytes`);
    }
  }
}

function parseReportPart(part: Part | undefined): unknown {
  if (!part) {
    throw new HttpError(400, 'body: must have a part named report');
  }
  try {
    return JSON.parse(new TextDecoder().decode(part.content));
  } catch {
    throw new HttpError(400, 'report: must be valid JSON');
  }
}

/** Reads the parts `report` and `photo`, in either order. */
export async function readMultipartBody(request: FastifyRequest): Promise<MultipartBody> {
  validateContentLength(request);
  const parts = await readParts(request).catch((error: Error) => {
    throw new HttpError(
      400,
      `body: must be multipart/form-data of 1 or 2 parts (${error.message})`
    );
  });
  validateParts(parts);
  return {
    report: parseReportPart(parts.find(part => part.name === 'report')),
    photo: parts.find(part => part.name === 'photo')?.content ?? null,
  };
}
