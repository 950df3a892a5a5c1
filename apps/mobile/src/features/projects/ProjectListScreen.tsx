import type { Job } from '@groundworks/domain/planning/schemas';
import type { Project } from '@groundworks/domain/projects/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import type { BadgeProps } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ImportEmptyState } from '../imports/ImportEmptyState';
import { usePublishedJobs } from '../planning/queries';
import { getProjectSearchText } from './getProjectSearchText';
import { ShowArchiveButton } from './ShowArchiveButton';

function ProjectRow({ project, jobs }: { project: Project; jobs: Job[] }): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const crewIds = new Set(jobs.filter((job) => job.project_id === project.id).map((job) => job.user_id));
  const crewCount = crewIds.size;

  const badges: BadgeProps[] = [];
  if (crewIds.has(currentUser.id)) badges.push({ label: t`Your job today`, icon: Sun, tone: 'warning' });
  if (crewCount > 0) {
    badges.push({ label: t`${plural(crewCount, { one: '# person today', other: '# people today' })}`, icon: Users });
  }
  if (project.status === 'closed') badges.push({ label: t`Closed project` });

  return (
    <ListRow
      title={project.name}
      subtitle={[project.customer_name, project.site_address].filter(Boolean).join('\n')}
      badges={badges}
      onPress={() => router.navigate(`/projects/${project.id}`)}
    />
  );
}

export function ProjectListScreen(): ReactNode {
  const { t } = useLingui();
  const { projects, currentUser } = useReferenceData();
  const jobs = usePublishedJobs(useToday());
  const ownProjectIds = new Set(jobs?.filter((job) => job.user_id === currentUser.id).map((job) => job.project_id));
  const otherProjects = projects.filter((project) => !ownProjectIds.has(project.id));

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={t`Projects`}
      headerAction={
        hasRole(currentUser, 'admin') && (
          <IconButton
            label={t`Add project`}
            icon={Plus}
            onPress={() => router.navigate('/administration/projects/new')}
          />
        )
      }
      footer={
        hasRole(currentUser, 'foreman') &&
        projects.length > 0 && (
          <Button
            icon={FileSpreadsheet}
            label={t`Export work book`}
            onPress={() => router.navigate('/work-lines/export')}
          />
        )
      }
    >
      {jobs && (
        <CardList
          items={[
            ...projects.filter((project) => ownProjectIds.has(project.id)),
            ...otherProjects.filter((project) => project.status === 'active'),
            ...otherProjects.filter((project) => project.status === 'closed'),
          ]}
          renderItem={(project) => <ProjectRow project={project} jobs={jobs} />}
          getSearchText={getProjectSearchText}
          footer={<ShowArchiveButton label={t`Show older projects`} />}
          emptyState={<ImportEmptyState kind="projects" icon={HardHat} title={t`No projects yet`} />}
        />
      )}
    </Screen>
  );
}
