import type { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

export interface Download {
  /** The result of `createFileName`, when it holds users' text. */
  fileName: string;
  mime: string;
  content: Buffer | Readable;
}

export function sendDownload(reply: FastifyReply, { fileName, mime, content }: Download): FastifyReply {
  return reply
    .type(mime)
    .header('content-disposition', contentDisposition(fileName, { fallback: fileName.replace(/[^ -~]/g, '_') }))
    .header('cache-control', 'private, no-store')
    .send(content);
}
