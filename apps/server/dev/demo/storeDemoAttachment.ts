import { JPEG_MIME } from '@groundworks/domain/attachments/mimeTypes';
import { PDF_MIME } from '@groundworks/domain/documents/files';
import { getObjectKey, insertAttachment } from '../../src/features/attachments/queries';
import { type DemoActor, type DemoContext, writeAsUser } from './DemoContext';
import { getDemoId } from './demoRecords';
import { drawDemoPhoto } from './drawDemoPhoto';

const SITE_PLAN_SVG = `<svg viewBox="0 0 500 320" fill="none" stroke="#16191d">
  <rect x="1" y="1" width="498" height="318"/><path d="M60 40h110v70h-110zM300 30h140v80h-140zM1 250h498M1 290h498"/>
  <path d="M30 200h200l110 -40h130" stroke="#c8622b" stroke-width="3"/>
  <circle cx="30" cy="200" r="7"/><circle cx="230" cy="200" r="7"/><circle cx="340" cy="160" r="7"/>
</svg>`;

async function storeDemoAttachment(
  context: DemoContext,
  user: DemoActor,
  key: string,
  { content, ...file }: { content: Buffer; mime: string; file_name: string },
): Promise<string> {
  const id = getDemoId(`attachment:${key}`);
  await context.fileStore.writeFile(getObjectKey(context, id), content);
  await writeAsUser(context, user, (scope) => insertAttachment(scope, { ...file, id, size_bytes: content.length }));
  return id;
}

export async function storeDemoPhoto(context: DemoContext, user: DemoActor, key: string): Promise<string> {
  const content = await drawDemoPhoto(key);
  return storeDemoAttachment(context, user, key, { content, mime: JPEG_MIME, file_name: 'foto.jpg' });
}

export async function storeDemoPdf(
  context: DemoContext,
  user: DemoActor,
  key: string,
  fileName: string,
): Promise<string> {
  const title = fileName.replace(/\.pdf$/, '');
  const content = await context.pdfRenderer.renderPdf({
    title,
    language: 'sv',
    footerText: 'Exempeldokument',
    content: [
      { text: title, fontSize: 18, bold: true, marginBottom: 16 },
      { svg: SITE_PLAN_SVG, width: 500 },
    ],
  });
  return storeDemoAttachment(context, user, key, { content, mime: PDF_MIME, file_name: fileName });
}
