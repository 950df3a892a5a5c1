import type { Role } from '@groundworks/domain/users/schemas';
import { type ActorScope, runWriteTransaction } from '../../src/database/transactions';
import type { ServerContext } from '../../src/ServerContext';

export interface DemoActor {
  id: string;
  role: Role;
}

export interface DemoContext extends ServerContext {
  companyId: string;
  admin: DemoActor;
  today: string;
}

export function writeAsUser<Result>(
  context: DemoContext,
  user: DemoActor,
  operation: (scope: ActorScope) => Promise<Result>,
): Promise<Result> {
  const actor = { companyId: context.companyId, userId: user.id, role: user.role, tokenFamilyId: '' };
  return runWriteTransaction(context, actor, operation);
}
