import type { Deviation } from '@groundworks/domain/deviations/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useRecord } from '../../database/useRecords';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useOutboxEntry } from '../../sync/OutboxEntriesContext';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { IconText } from '../../ui/IconText';
import { LinkRow } from '../../ui/LinkRow';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { AssetRow } from '../assets/AssetRow';
import { OutOfServiceButton } from '../assets/OutOfServiceButton';
import { PhotoStrip } from '../attachments/PhotoStrip';
import { DirectionsButton } from '../positions/DirectionsButton';
import { SiteMapPreview } from '../positions/SiteMapPreview';
import { DeviationBadges } from './DeviationBadges';
import { categoryLabels } from './deviationLabels';
import { StatusChangeSheet } from './StatusChangeSheet';
import { StatusHistory } from './StatusHistory';

// About the accuracy of a phone's GPS.
const LOCATION_RADIUS_M = 10;

function LocationSection({ deviation: { lat, lon } }: { deviation: Deviation }): ReactNode {
  const { t } = useLingui();
  if (lat === null || lon === null) return null;

  const coordinates = (
    <Text selectable variant="detail" color="textMuted">{`${lat.toFixed(5)}, ${lon.toFixed(5)}`}</Text>
  );
  return (
    <Section title={t`Location`} action={coordinates}>
      <RowGroup>
        <SiteMapPreview project={{ lat, lon, radius_m: LOCATION_RADIUS_M }} />
      </RowGroup>
      <DirectionsButton project={{ lat, lon, site_address: '' }} />
    </Section>
  );
}

function DeviationDetails({ deviation }: { deviation: Deviation }): ReactNode {
  const { t } = useLingui();
  const { assetsById, projectsById } = useReferenceData();
  const asset = assetsById.get(deviation.asset_id);
  const project = projectsById.get(deviation.project_id);
  const category = categoryLabels[deviation.category];

  return (
    <>
      <Card>
        <IconText variant="label" icon={category.icon} text={t(category.message)} />
        <Text selectable>{deviation.text}</Text>
        {deviation.photo_ids.length > 0 && <PhotoStrip photoIds={deviation.photo_ids} />}
        <DeviationBadges deviation={deviation} />
      </Card>
      {(project ?? asset) && (
        <RowGroup>
          {project && <LinkRow href={`/projects/${project.id}`} icon={HardHat} title={project.name} />}
          {asset && <AssetRow asset={asset} />}
        </RowGroup>
      )}
      {asset && <OutOfServiceButton asset={asset} />}
      <StatusHistory deviation={deviation} />
      <LocationSection deviation={deviation} />
    </>
  );
}

export function DeviationScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentUser, usersById } = useReferenceData();
  const { formatTimestamp } = useFormatters();
  const deviation = useRecord('deviations', id);
  const isUnsent = useOutboxEntry(id) !== undefined;
  const [isChangingStatus, setIsChangingStatus] = useState(false);
  if (deviation === undefined) return <Screen title={t`Deviation`} />;
  if (deviation === null) return <MissingRecordScreen title={t`Deviation`} />;

  // An edit that the server rejected must stay correctable after the deviation is closed.
  const canEdit = deviation.reporter_id === currentUser.id && (deviation.status !== 'closed' || isUnsent);
  const canChangeStatus = hasRole(currentUser, 'foreman') && !isUnsent;
  const editButton = (
    <IconButton
      variant="header"
      icon={Pencil}
      label={t`Edit deviation`}
      onPress={() => router.navigate(`/deviations/${id}/edit`)}
    />
  );

  return (
    <Screen
      title={t`Deviation`}
      subtitle={`${formatTimestamp(deviation.created_at)} · ${usersById.get(deviation.reporter_id)?.name ?? ''}`}
      isRefreshable
      headerAction={canEdit && editButton}
      footer={
        canChangeStatus && (
          <Button variant="primary" label={t`Change status`} onPress={() => setIsChangingStatus(true)} />
        )
      }
    >
      <DeviationDetails deviation={deviation} />
      {isChangingStatus && <StatusChangeSheet deviation={deviation} onClose={() => setIsChangingStatus(false)} />}
    </Screen>
  );
}
