import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useReferenceData } from '../../session/ReferenceData';
import type { LinkRowProps } from '../../ui/LinkRow';
import { getDeviationDraftHref, useDeviationDrafts } from './deviationDrafts';
import { getDeviationExcerpt } from './getDeviationExcerpt';
import { useUnclosedDeviations } from './queries';

export type DeviationTodo = LinkRowProps & { id: string };

/** Returns My Day's rows for unsent drafts and, for a foreman, for the deviations that await review. */
export function useDeviationTodos(): DeviationTodo[] {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const openDeviations = useUnclosedDeviations({ status: 'open' }) ?? [];
  const draftTodos = useDeviationDrafts().map(({ draftId, text }): DeviationTodo => ({
    id: draftId,
    href: getDeviationDraftHref(draftId),
    icon: TriangleAlert,
    tone: 'danger',
    title: t`Deviation not sent`,
    subtitle: getDeviationExcerpt(text),
  }));

  const openCount = openDeviations.length;
  const [firstDeviation] = openDeviations;
  if (!firstDeviation || !hasRole(currentUser, 'foreman')) return draftTodos;

  const severeCount = openDeviations.filter((deviation) => deviation.severity === 'high').length;
  const reviewTodo: DeviationTodo = {
    id: 'review',
    href: openCount === 1 ? `/deviations/${firstDeviation.id}` : '/deviations/review',
    icon: ListChecks,
    tone: severeCount > 0 ? 'danger' : 'warning',
    title: t`Deviations to review (${openCount})`,
    subtitle: severeCount > 0 ? t`${severeCount} with high severity` : undefined,
  };
  return [...draftTodos, reviewTodo];
}
