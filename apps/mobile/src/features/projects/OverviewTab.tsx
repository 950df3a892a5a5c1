import type { Project } from '@groundworks/domain/projects/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Cable from 'lucide-react-native/icons/cable';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { IconText } from '../../ui/IconText';
import { spacing } from '../../ui/theme';
import { OpenDeviationsSection } from '../deviations/OpenDeviationsSection';
import { DirectionsButton } from '../positions/DirectionsButton';
import { SiteMapPreview } from '../positions/SiteMapPreview';
import { ReportsSection } from '../reports/ReportsSection';
import { HoursSummary } from '../work-book/HoursSummary';
import { CrewSection } from './CrewSection';
import { UtilityMarkingNotice } from './UtilityMarkingNotice';

function SiteCard({ project }: { project: Project }): ReactNode {
  const { t } = useLingui();
  const foremanName = useReferenceData().usersById.get(project.foreman_id)?.name;
  const { site_address: address, customer_name: customerName, utility_locate_reference: reference } = project;
  if (project.lat === null && !address && !customerName && !foremanName && !reference) return null;

  return (
    <RowGroup>
      {project.lat !== null && <SiteMapPreview project={project} />}
      <View style={styles.details}>
        {address !== '' && <IconText variant="label" icon={MapPin} text={address} />}
        {customerName !== '' && <IconText icon={Building} text={t`Customer: ${customerName}`} />}
        {foremanName !== undefined && <IconText icon={HardHat} text={t`Foreman: ${foremanName}`} />}
        {reference !== null && <IconText icon={Cable} text={t`Utility marking: ${reference}`} />}
        <DirectionsButton project={project} />
      </View>
    </RowGroup>
  );
}

export function OverviewTab({ project }: { project: Project }): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const today = useToday();
  return (
    <>
      {project.status === 'active' && <UtilityMarkingNotice project={project} date={today} />}
      <SiteCard project={project} />
      <HoursSummary projectId={project.id} />
      <CrewSection projectId={project.id} date={today} />
      <OpenDeviationsSection projectId={project.id} />
      {hasRole(currentUser, 'foreman') && <ReportsSection projectId={project.id} />}
      {hasRole(currentUser, 'admin') && (
        <Button
          icon={Pencil}
          label={t`Edit project`}
          onPress={() => router.navigate(`/administration/projects/${project.id}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { padding: spacing.lg, gap: spacing.sm } });
