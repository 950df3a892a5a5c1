import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';

interface ReportDeviationButtonProps extends Pick<ButtonProps, 'variant'> {
  /** Without it, the form is prefilled with the asset of today's job. */
  assetId?: string;
}

export function ReportDeviationButton({ variant, assetId }: ReportDeviationButtonProps): ReactNode {
  const { t } = useLingui();
  const href = assetId === undefined ? '/deviations/new' : `/deviations/new?assetId=${assetId}`;
  return (
    <Button variant={variant} icon={TriangleAlert} label={t`Report deviation`} onPress={() => router.navigate(href)} />
  );
}
