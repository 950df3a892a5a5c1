import { type PlanWarning, sortBySeverity } from '@groundworks/domain/planning/warnings';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { getWarningTexts } from './getWarningTexts';

interface WarningNoticesProps {
  warnings: PlanWarning[];
  isFullWidth?: boolean;
}

/** Shows each warning once, however many jobs it concerns. */
export function WarningNotices({ warnings, isFullWidth }: WarningNoticesProps): ReactNode {
  const { t } = useLingui();
  const kindsBySentence = new Map(
    sortBySeverity(warnings).map((warning) => [t(getWarningTexts(warning).sentence), warning.kind]),
  );
  return [...kindsBySentence].map(([sentence, kind]) => (
    <Notice
      key={sentence}
      message={sentence}
      tone={kind === 'out_of_service' ? 'danger' : 'warning'}
      isFullWidth={isFullWidth}
    />
  ));
}
