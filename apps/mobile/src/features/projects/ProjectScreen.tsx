import type { Project } from '@groundworks/domain/projects/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Send from 'lucide-react-native/icons/send';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useArchive } from '../../sync/useArchive';
import { Button } from '../../ui/Button';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { ProjectChat } from '../chat/ProjectChat';
import { DiaryTab } from '../diary/DiaryTab';
import { LoadCounter } from '../work-book/LoadCounter';
import { WorkBookTab } from '../work-book/WorkBookTab';
import { OverviewTab } from './OverviewTab';
import { PROJECT_TABS, type ProjectTab, ProjectTabBar } from './ProjectTabBar';

function OverviewButton({ projectId }: { projectId: string }): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const { path, ...button } = hasRole(currentUser, 'foreman')
    ? { path: '/send-report', icon: Send, label: t`Send report` }
    : { path: '/close-day', icon: Timer, label: t`Close the day` };
  return <Button {...button} variant="primary" onPress={() => router.navigate(`${path}?projectId=${projectId}`)} />;
}

function ProjectTabs({ project, tab }: { project: Project; tab: ProjectTab }): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const isActive = project.status === 'active';
  // A foreman may still complete the records of a closed project for its last report.
  const canAddRecords = isActive || hasRole(currentUser, 'foreman');

  const newEntryButton = (
    <Button
      variant="primary"
      icon={NotebookPen}
      label={t`New diary entry`}
      onPress={() => router.navigate(`/diary-entries/new?projectId=${project.id}`)}
    />
  );
  const tabProps: Record<ProjectTab, { children: ReactNode; footer?: ReactNode }> = {
    overview: {
      children: <OverviewTab project={project} />,
      footer: canAddRecords && <OverviewButton projectId={project.id} />,
    },
    'work-book': {
      children: <WorkBookTab projectId={project.id} canAddLines={canAddRecords} />,
      footer: isActive && <LoadCounter projectId={project.id} />,
    },
    diary: { children: <DiaryTab projectId={project.id} />, footer: canAddRecords && newEntryButton },
    chat: { children: <ProjectChat projectId={project.id} /> },
  };

  return (
    <Screen
      {...tabProps[tab]}
      title={project.name}
      subtitle={isActive ? project.customer_name : t`Closed project`}
      subheader={<ProjectTabBar selectedTab={tab} onSelect={(nextTab) => router.setParams({ tab: nextTab })} />}
      isScrollable={tab === 'overview'}
      isRefreshable
    />
  );
}

export function ProjectScreen(): ReactNode {
  const { t } = useLingui();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const project = useReferenceData().projectsById.get(id);
  useArchive({ isEnabled: !project });
  if (!project) return <MissingRecordScreen title={t`Project`} />;
  return <ProjectTabs key={id} project={project} tab={PROJECT_TABS.find((name) => name === tab) ?? 'overview'} />;
}
