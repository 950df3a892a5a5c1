import { getUtilityMarkingStatus } from '@groundworks/domain/projects/getUtilityMarkingStatus';
import type { Project } from '@groundworks/domain/projects/schemas';
import { useLingui } from '@lingui/react/macro';
import Cable from 'lucide-react-native/icons/cable';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../../ui/Notice';

/** Warns about work on `date` when the project's marking has expired or is about to. Otherwise it renders nothing. */
export function UtilityMarkingNotice({ project, date }: { project: Project; date: string }): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatters();
  const status = getUtilityMarkingStatus(project, date);
  if (project.utility_locate_expiry_date === null || status === 'valid') return null;

  const expiryDate = formatDate(project.utility_locate_expiry_date);
  if (status === 'expiring') return <Notice icon={Cable} message={t`The utility marking expires ${expiryDate}`} />;
  return (
    <Notice
      tone="danger"
      icon={Cable}
      message={t`The utility marking is not valid after ${expiryDate} – ask your foreman before you dig`}
    />
  );
}
