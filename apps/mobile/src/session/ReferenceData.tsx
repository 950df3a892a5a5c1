import type { Asset } from '@groundworks/domain/assets/schemas';
import type { ChecklistTemplate } from '@groundworks/domain/checks/schemas';
import type { Company } from '@groundworks/domain/companies/schemas';
import type { Project } from '@groundworks/domain/projects/schemas';
import type { User } from '@groundworks/domain/users/schemas';
import { useLingui } from '@lingui/react/macro';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { useRecords } from '../database/useRecords';
import { sortByName } from '../i18n/sortByName';
import { useSession } from './SessionContext';

/** The small tables that nearly every screen needs. The lists are sorted by name, and include inactive records. */
export interface ReferenceData {
  company: Company;
  currentUser: User;
  users: User[];
  assets: Asset[];
  projects: Project[];
  checklistTemplates: ChecklistTemplate[];
  usersById: ReadonlyMap<string | null, User>;
  assetsById: ReadonlyMap<string | null, Asset>;
  projectsById: ReadonlyMap<string | null, Project>;
}

const ReferenceDataContext = createContext<ReferenceData | null>(null);

function indexById<Item extends { id: string }>(records: Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Renders its children once the local database has answered. */
export function ReferenceDataProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { userId } = useSession();
  const company = useRecords('companies')?.[0];
  const storedUsers = useRecords('users');
  const assets = useRecords('assets');
  const projects = useRecords('projects');
  const templates = useRecords('checklist_templates');
  const erasedUserName = t`Deleted user`;

  const referenceData = useMemo(() => {
    const users = storedUsers?.map((user) => (user.is_erased ? { ...user, name: erasedUserName } : user));
    const currentUser = users?.find((user) => user.id === userId);
    if (!company || !users || !currentUser || !assets || !projects || !templates) return null;
    return {
      company,
      currentUser,
      users: sortByName(users),
      assets: sortByName(assets),
      projects: sortByName(projects),
      checklistTemplates: sortByName(templates),
      usersById: indexById(users),
      assetsById: indexById(assets),
      projectsById: indexById(projects),
    };
  }, [company, storedUsers, assets, projects, templates, userId, erasedUserName]);

  return referenceData && <ReferenceDataContext value={referenceData}>{children}</ReferenceDataContext>;
}

export function useReferenceData(): ReferenceData {
  const referenceData = use(ReferenceDataContext);
  if (!referenceData) throw new Error('useReferenceData must be called inside ReferenceDataProvider');
  return referenceData;
}
