import { MAX_ATTACHMENT_BYTES } from '@groundworks/domain/attachments/schemas';
import { IdParamsSchema } from '@groundworks/domain/common/fields';
import { Metadata, Server as TusServer, TUS_RESUMABLE } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { App } from '../../http/App';
import { HttpError } from '../../http/HttpError';
import type { ServerContext } from '../../ServerContext';
import { parseUploadMetadata, UploadStore } from './UploadStore';

// A phone that loses coverage never closes its connection.
const IDLE_TIMEOUT_MS = 120_000;
const CHUNK_MIME = 'application/offset+octet-stream';

const ByteCountSchema = v.pipe(v.string(), v.maxLength(15), v.regex(/^(0|[1-9]\d*)$/));

// The tus server refuses a malformed header too, but in plain text.
const MetadataHeaderSchema = v.pipe(
  v.string(),
  v.maxLength(4096),
  v.rawCheck(({ dataset, addIssue }) => {
    try {
      Metadata.parse(String(dataset.value));
    } catch {
      addIssue({ message: 'value must be comma-separated pairs of a key and a Base64 value' });
    }
  }),
);

const codesByStatus: Record<number, string> = { 409: 'offset_mismatch', 413: 'file_too_large' };

/** Leaves every error to Fastify's error handler, which reports it and answers in the API's format. */
function rethrowError(_request: Request, error: Error | { status_code: number; body: string }): never {
  if (!('status_code' in error)) throw error;
  throw new HttpError(error.status_code, codesByStatus[error.status_code] ?? 'invalid_request', error.body.trim());
}

function assertProtocolHeaders({ method, headers }: FastifyRequest): void {
  if (method !== 'OPTIONS' && headers['tus-resumable'] !== TUS_RESUMABLE) {
    const message = `tus-resumable header must be ${TUS_RESUMABLE}`;
    throw new HttpError(412, 'invalid_request', message, { 'tus-version': TUS_RESUMABLE });
  }
  if (method === 'PATCH' && headers['content-type'] !== CHUNK_MIME) {
    throw new HttpError(415, 'unsupported_media_type', `content-type header must be ${CHUNK_MIME}`);
  }
}

async function handleTusRequest(
  context: ServerContext,
  request: FastifyRequest,
  reply: FastifyReply,
  uploadId?: string,
): Promise<void> {
  request.raw.setTimeout(IDLE_TIMEOUT_MS);
  const tusServer = new TusServer({
    path: '/uploads',
    datastore: new UploadStore(context, request.actor),
    maxSize: MAX_ATTACHMENT_BYTES,
    relativeLocation: true,
    allowedOrigins: [],
    namingFunction: (_request, metadata) => parseUploadMetadata(metadata).attachment_id,
    getFileIdFromRequest: () => uploadId,
    onResponseError: rethrowError,
  });
  await tusServer.handle(request.raw, reply.raw);
  reply.hijack();
}

/** `app` must be an encapsulated instance, because these routes leave every request body unparsed. */
export function registerUploadRoutes(app: App, context: ServerContext): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));
  // tus requires its version header on refusals too, and its own statuses where validation would answer 400.
  app.addHook('preValidation', (request, reply, done) => {
    reply.header('tus-resumable', TUS_RESUMABLE);
    assertProtocolHeaders(request);
    done();
  });

  app.options(
    '/uploads',
    { schema: { summary: 'Describe the tus version, extensions and size limit' } },
    (request, reply) => handleTusRequest(context, request, reply),
  );

  app.post(
    '/uploads',
    {
      schema: {
        summary: 'Create a tus upload with the metadata attachment_id and file_name',
        headers: v.looseObject({ 'upload-length': ByteCountSchema, 'upload-metadata': MetadataHeaderSchema }),
      },
    },
    (request, reply) => handleTusRequest(context, request, reply),
  );

  app.head(
    '/uploads/:id',
    { schema: { summary: 'Read the offset of a tus upload', params: IdParamsSchema } },
    (request, reply) => handleTusRequest(context, request, reply, request.params.id),
  );

  app.patch(
    '/uploads/:id',
    {
      schema: {
        summary: `Append bytes of the type ${CHUNK_MIME} to a tus upload`,
        params: IdParamsSchema,
        headers: v.looseObject({ 'upload-offset': ByteCountSchema }),
      },
    },
    (request, reply) => handleTusRequest(context, request, reply, request.params.id),
  );
}
