import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { App, ValibotTypeProvider } from '../../../http/App';
import { getBearerToken } from '../../../http/authentication';
import type { ServerContext } from '../../../ServerContext';
import { IngestPipeline } from './IngestPipeline';
import { IngestBodySchema, type IngestResult, IngestResultSchema } from './schemas';
import { convertOsmAndRequest, convertTraccarForward } from './trackerProtocols';

const TokenParamsSchema = v.object({ token: v.pipe(v.string(), v.maxLength(100)) });
const response = { 200: IngestResultSchema };
const description = 'Takes the header `Authorization: Bearer <ingest token>`.';

export function registerIngestRoutes(app: App, context: ServerContext): void {
  const pipeline = new IngestPipeline(context);
  app.addHook('onClose', () => pipeline.stopPipeline());

  // The commit checks the ingest token. For throughput, a request has no logger, log line or browser security header
  // of its own.
  const logger = app.log.child({}, { level: 'warn' });
  const routeOptions = {
    config: { access: 'public', isTrackerRoute: true },
    childLoggerFactory: (): FastifyBaseLogger => logger,
    compress: false,
  } as const;

  function ingestRequest(request: FastifyRequest, token: string, records: unknown[]): Promise<IngestResult> {
    // The queue limits the number of validated records, so a waiting request must not keep its body as well.
    request.body = null;
    return pipeline.ingestRecords(token, records);
  }

  app.post(
    '/ingest/positions',
    {
      ...routeOptions,
      schema: { summary: 'Store tracker records', description, body: IngestBodySchema, response },
    },
    (request) => ingestRequest(request, getBearerToken(request), request.body),
  );

  app.post(
    '/ingest/traccar',
    {
      ...routeOptions,
      schema: { summary: 'Store a position that Traccar forwards as JSON', description, response },
    },
    (request) => ingestRequest(request, getBearerToken(request), [convertTraccarForward(request.body)]),
  );

  // In a plugin, so that no other route accepts a form body.
  void app.register((plugin, _options, onRegistered) => {
    plugin.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, onParsed) => onParsed(null, Object.fromEntries(new URLSearchParams(body))),
    );
    plugin.withTypeProvider<ValibotTypeProvider>().route({
      ...routeOptions,
      method: ['GET', 'POST'],
      url: '/ingest/osmand/:token',
      schema: { summary: 'Store a position in the OsmAnd protocol', params: TokenParamsSchema, response },
      handler(request) {
        const fields = Object.assign({}, request.query, typeof request.body === 'object' ? request.body : null);
        const record = convertOsmAndRequest(fields, context.clock.getCurrentTime());
        return ingestRequest(request, request.params.token, [record]);
      },
    });
    onRegistered();
  });
}
