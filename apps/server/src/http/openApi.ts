import swagger from '@fastify/swagger';
import { ErrorResponseSchema } from '@groundworks/domain/common/errors';
import { toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';
import type { App } from './App';

function isValibotSchema(value: unknown): value is v.GenericSchema {
  return typeof value === 'object' && value !== null && '~standard' in value;
}

/** Replaces each valibot schema among the properties with its JSON Schema. Custom checks have no JSON Schema form. */
function convertSchemas(properties: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(properties).map(([key, value]: [string, unknown]) => [
      key,
      isValibotSchema(value) ? toJsonSchema(value, { typeMode: 'input', errorMode: 'ignore' }) : value,
    ]),
  );
}

export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Groundworks API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: ({ url, route }) => ({
      url,
      schema: {
        security: route.config?.access === 'public' ? [] : [{ accessToken: [] }],
        ...convertSchemas(route.schema ?? {}),
        response: convertSchemas({ ...(route.schema?.response ?? {}), default: ErrorResponseSchema }),
      },
    }),
  });

  app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'Describe this API' } }, () =>
    app.swagger(),
  );
}
