import type { Project } from '@groundworks/domain/projects/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ImportEmptyState } from '../imports/ImportEmptyState';
import { getProjectSearchText } from './getProjectSearchText';
import { ShowArchiveButton } from './ShowArchiveButton';

function ProjectAdminRow({ project }: { project: Project }): ReactNode {
  const { t } = useLingui();
  const statusLabel = project.status === 'closed' ? t({ message: 'Closed', context: 'project' }) : undefined;
  return (
    <ListRow
      title={project.name}
      subtitle={project.customer_name}
      trailing={statusLabel && <Badge label={statusLabel} />}
      statusLabel={statusLabel}
      onPress={() => router.navigate(`/administration/projects/${project.id}`)}
    />
  );
}

export function ProjectAdminScreen(): ReactNode {
  const { t } = useLingui();
  const { projects } = useReferenceData();
  const activeProjects = projects.filter((project) => project.status === 'active');
  const closedProjects = projects.filter((project) => project.status === 'closed');
  return (
    <Screen
      title={t`Projects`}
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t`Add project`}
          onPress={() => router.navigate('/administration/projects/new')}
        />
      }
    >
      <CardList
        items={[...activeProjects, ...closedProjects]}
        renderItem={(project) => <ProjectAdminRow project={project} />}
        getSearchText={getProjectSearchText}
        footer={<ShowArchiveButton label={t`Show older projects`} />}
        emptyState={<ImportEmptyState kind="projects" icon={HardHat} title={t`No projects yet`} />}
      />
    </Screen>
  );
}
