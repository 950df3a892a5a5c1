import type { PopulatedCompany } from './createPopulatedCompany';
import { encodeRequest } from './encodeRequest';
import type { MatrixRow, RequestParts } from './MatrixRow';
import { CALLER_NAMES, OK } from './policies';
import { accountRows } from './rows/accountRows';
import { administrationRows } from './rows/administrationRows';
import { attachmentRows } from './rows/attachmentRows';
import { chatRows } from './rows/chatRows';
import { checkRows } from './rows/checkRows';
import { planningRows } from './rows/planningRows';
import { positionRows } from './rows/positionRows';
import { projectRows } from './rows/projectRows';
import { tripRows } from './rows/tripRows';

export const accessMatrix: MatrixRow[] = [
  ...accountRows,
  ...administrationRows,
  ...attachmentRows,
  ...chatRows,
  ...checkRows,
  ...planningRows,
  ...positionRows,
  ...projectRows,
  ...tripRows,
];

/** The default caller is the one with the highest role that the row's policy allows. */
export async function createValidRequest(
  row: MatrixRow,
  company: PopulatedCompany,
  callerName = CALLER_NAMES[row.policy.lastIndexOf(OK)],
): Promise<RequestParts> {
  const caller = company[callerName];
  return { accessToken: caller.accessToken, ...(await row.createRequest?.(company, caller)) };
}

export async function sendRowRequest(row: MatrixRow, parts: RequestParts) {
  const { url, ...options } = encodeRequest(row, parts);
  const response = await fetch(`${process.env.TEST_SERVER_URL}${url}`, options);
  const text = await response.text();
  const isJson = text !== '' && response.headers.get('content-type')?.startsWith('application/json');
  return { status: response.status, text, body: isJson ? JSON.parse(text) : null };
}
