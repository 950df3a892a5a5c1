import type { Job } from '@groundworks/domain/planning/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { spacing } from '../../ui/theme';
import { AssignedAsset } from '../assets/AssignedAsset';
import { ProjectChatButton } from '../chat/ProjectChatButton';
import { JobDetails } from '../planning/JobDetails';
import { DirectionsButton } from '../positions/DirectionsButton';
import { SiteMapPreview } from '../positions/SiteMapPreview';

export function JobCard({ job }: { job: Job }): ReactNode {
  const { t } = useLingui();
  const isFromLastNight = job.date < useToday();
  const project = useReferenceData().projectsById.get(job.project_id);
  if (!project) return null;

  const hasSite = project.lat !== null || project.site_address !== '';
  return (
    <Card style={styles.card}>
      <SiteMapPreview project={project} />
      <View style={styles.details}>
        <JobDetails
          job={job}
          dayName={isFromLastNight ? t`Yesterday` : undefined}
          renderAsset={(asset) => <AssignedAsset asset={asset} />}
        />
        <ButtonRow>
          {hasSite && <DirectionsButton project={project} />}
          <ProjectChatButton projectId={project.id} />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  details: { padding: spacing.lg, gap: spacing.sm },
});
