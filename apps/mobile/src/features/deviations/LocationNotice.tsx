import { useLingui } from '@lingui/react/macro';
import Locate from 'lucide-react-native/icons/locate';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import type { ReportLocation } from './useReportLocation';

export function LocationNotice({
  location,
  isLocating,
  hasFailed,
  requestLocation,
  removeLocation,
}: ReportLocation): ReactNode {
  const { t } = useLingui();
  if (location) {
    return (
      <Notice
        tone="success"
        icon={MapPin}
        message={t`Your location is attached.`}
        action={{ label: t`Remove`, onPress: removeLocation }}
      />
    );
  }
  if (isLocating) return <Notice icon={Locate} message={t`Finding your location. You can send without it.`} />;
  if (hasFailed) {
    return (
      <Notice
        icon={MapPinOff}
        message={t`No location found. Check that the app may use your precise location, or send without it.`}
        action={{ label: t`Retry`, onPress: requestLocation }}
      />
    );
  }
  return (
    <Notice
      icon={MapPinOff}
      message={t`No location is attached.`}
      action={{ label: t`Add location`, onPress: requestLocation }}
    />
  );
}
