import { isDeleted } from '../../src/database/tombstones';
import { addAssetDocument } from '../../src/features/assets/assetDocuments';
import { type DemoContext, writeAsUser } from './DemoContext';
import { demoAssets, demoUsers } from './demoRecords';
import { storeDemoPdf } from './storeDemoAttachment';

const demoDocuments = [
  { asset_id: demoAssets.excavator.id, fileName: 'Lyfttabell.pdf' },
  { asset_id: demoAssets.excavator.id, fileName: 'Besiktningsintyg.pdf' },
  { asset_id: demoAssets.loader.id, fileName: 'Besiktningsintyg.pdf' },
];

export async function seedAssetDocuments(context: DemoContext): Promise<void> {
  for (const { asset_id, fileName } of demoDocuments) {
    const id = await storeDemoPdf(context, demoUsers.karin, `${asset_id}:${fileName}`, fileName);
    await writeAsUser(context, demoUsers.karin, async (scope) => {
      if (await isDeleted(scope, 'asset_documents', id)) return;
      await addAssetDocument(scope, id, { asset_id, attachment_id: id });
    });
  }
}
