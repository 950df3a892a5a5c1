import { getLocalDate } from '@groundworks/domain/common/dates';
import { createCompany } from '../../src/features/companies/createCompany';
import type { ServerContext } from '../../src/ServerContext';
import type { CompanySize } from './CompanySize';
import { demoEmails } from './demoAccounts';
import type { DemoContext } from './DemoContext';
import { demoUsers } from './demoRecords';
import { seedAssetDocuments } from './seedAssetDocuments';
import { seedChat } from './seedChat';
import { seedChecks } from './seedChecks';
import { seedDeletionRequest } from './seedDeletionRequest';
import { seedDeviations } from './seedDeviations';
import { seedJobs } from './seedJobs';
import { seedLargeCompany } from './seedLargeCompany';
import { seedPositions } from './seedPositions';
import { seedAssetsAndProjects, seedUsers } from './seedReferenceData';
import { seedSiteRecords } from './seedSiteRecords';
import { seedTrips } from './seedTrips';

const COMPANY_NAME = 'Bergs Mark & Schakt AB';
const TIME_ZONE = 'Europe/Stockholm';

async function findOrCreateCompany(context: ServerContext): Promise<{ companyId: string; adminId: string }> {
  const company = await context.database
    .selectFrom('companies')
    .innerJoin('users', 'users.company_id', 'companies.id')
    .select(['companies.id as companyId', 'users.id as adminId'])
    .where('companies.name', '=', COMPANY_NAME)
    .where('users.role', '=', 'admin')
    .executeTakeFirst();
  if (company) return company;

  return createCompany(context, {
    name: COMPANY_NAME,
    admin_name: 'Anna Berg',
    admin_email: demoEmails.admin,
    country: 'SE',
    time_zone: TIME_ZONE,
    language: 'en',
  });
}

async function seedWork(context: DemoContext): Promise<void> {
  await seedJobs(context);
  await seedPositions(context);
  await seedTrips(context);
  await seedChat(context);
  await seedChecks(context);
  await seedDeviations(context);
  await seedAssetDocuments(context);
  await seedSiteRecords(context);
  await seedDeletionRequest(context);
}

/** Runs at every start. Each step adds only what is missing, so the demo has work today whatever the date. */
export async function seedDemoCompany(
  serverContext: ServerContext,
  size: CompanySize = 'normal',
): Promise<DemoContext> {
  const { companyId, adminId } = await findOrCreateCompany(serverContext);
  const context: DemoContext = {
    ...serverContext,
    companyId,
    admin: { id: adminId, role: 'admin' },
    today: getLocalDate(serverContext.clock.getCurrentTime(), TIME_ZONE),
  };

  await seedUsers(context, size === 'empty' ? [demoUsers.karin, demoUsers.erik] : Object.values(demoUsers));
  if (size !== 'empty') await seedAssetsAndProjects(context);
  if (size === 'normal' || size === 'large') await seedWork(context);
  if (size === 'large') await seedLargeCompany(context);
  return context;
}
