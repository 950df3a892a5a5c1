import type { Asset } from '@groundworks/domain/assets/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { RecentChecksSection } from '../checks/RecentChecksSection';
import { OpenDeviationsSection } from '../deviations/OpenDeviationsSection';
import { ReportDeviationButton } from '../deviations/ReportDeviationButton';
import { AssetDocumentsSection } from './AssetDocumentsSection';
import { assetKindLabels } from './assetKindLabels';
import { AssetSummary } from './AssetSummary';
import { OutOfServiceBanner } from './OutOfServiceBanner';
import { OutOfServiceButton } from './OutOfServiceButton';

function AssetDetails({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      {!asset.is_active && <Notice message={t`This machine or vehicle is deactivated.`} />}
      <OutOfServiceBanner asset={asset} />
      <AssetSummary asset={asset} />
      <OutOfServiceButton asset={asset} />
      <OpenDeviationsSection assetId={asset.id} />
      <ReportDeviationButton assetId={asset.id} />
      <AssetDocumentsSection assetId={asset.id} />
      <RecentChecksSection assetId={asset.id} />
    </>
  );
}

export function AssetScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { assetsById, currentUser } = useReferenceData();
  const asset = assetsById.get(id);
  if (!asset) return <MissingRecordScreen title={t`Machines and vehicles`} />;

  const editButton = (
    <IconButton
      variant="header"
      icon={Pencil}
      label={t`Edit`}
      onPress={() => router.navigate(`/administration/assets/${id}`)}
    />
  );
  return (
    <Screen
      title={asset.name}
      subtitle={[t(assetKindLabels[asset.kind]), asset.reg_no].filter(Boolean).join(' · ')}
      isRefreshable
      headerAction={hasRole(currentUser, 'admin') && editButton}
      footer={
        <Button
          variant="primary"
          icon={ClipboardCheck}
          label={t`Do the pre-start check`}
          onPress={() => router.navigate(`/checks/new?assetId=${id}`)}
        />
      }
    >
      <AssetDetails key={id} asset={asset} />
    </Screen>
  );
}
