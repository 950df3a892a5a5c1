import { XLSX_MIME } from '@groundworks/domain/documents/files';
import { ImportResultSchema, MAX_IMPORT_BYTES } from '@groundworks/domain/imports/schemas';
import * as v from 'valibot';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { assetImporter } from './assetImporter';
import { projectImporter } from './projectImporter';
import { runImport } from './runImport';
import { SpreadsheetReader } from './SpreadsheetReader';
import { userImporter } from './userImporter';

const QuerySchema = v.object({
  dry_run: v.pipe(
    v.optional(v.picklist(['true', 'false']), 'false'),
    v.transform((text) => text === 'true'),
  ),
});

const options = { config: { access: 'admin' }, bodyLimit: MAX_IMPORT_BYTES } as const;

const schema = {
  consumes: ['text/csv', XLSX_MIME],
  querystring: QuerySchema,
  body: v.instance(Uint8Array, 'must be a CSV or XLSX file'),
  response: { 200: ImportResultSchema },
};

export function registerImportRoutes(parentApp: App, context: ServerContext): void {
  const reader = new SpreadsheetReader();
  parentApp.addHook('onClose', () => reader.stopThreads());

  parentApp.register((app: App, _options, done) => {
    // Phones and Windows give a CSV file many media types, Excel's own among them, so the content decides.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, onParsed) => onParsed(null, body));

    app.post('/imports/users', { ...options, schema: { ...schema, summary: 'Import and invite people' } }, (request) =>
      runImport(context, reader, userImporter, request),
    );
    app.post(
      '/imports/assets',
      { ...options, schema: { ...schema, summary: 'Import machines and vehicles' } },
      (request) => runImport(context, reader, assetImporter, request),
    );
    app.post('/imports/projects', { ...options, schema: { ...schema, summary: 'Import projects' } }, (request) =>
      runImport(context, reader, projectImporter, request),
    );
    done();
  });
}
