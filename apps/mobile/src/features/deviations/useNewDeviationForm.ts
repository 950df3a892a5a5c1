import {
  type DeviationFields,
  type DeviationInput,
  DeviationInputSchema,
} from '@groundworks/domain/deviations/schemas';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../session/SessionContext';
import { type DraftForm, useDraftForm } from '../../ui/forms/useDraftForm';
import { getDeviationDraftKey } from './deviationDrafts';
import { type ReportLocation, useReportLocation } from './useReportLocation';

export type PrefilledFields = Pick<DeviationInput, 'project_id' | 'asset_id'>;

interface NewDeviationForm {
  form: DraftForm<DeviationFields, DeviationInput>;
  reportLocation: ReportLocation;
}

export function useNewDeviationForm(draftId: string, prefilledFields: PrefilledFields): NewDeviationForm {
  const { drafts } = useSession();
  const draftKey = getDeviationDraftKey(draftId);
  const hasDraft = useStore(drafts.valuesByKey, (values) => values.has(draftKey));
  const reportLocation = useReportLocation(draftKey);
  const form = useDraftForm(draftKey, DeviationInputSchema, {
    ...prefilledFields,
    severity: 'medium',
    text: '',
    photo_ids: [],
  });

  // useDraftForm stores only edited fields, but a draft finished on another day or site must keep its origin.
  const { getValues } = form.controller;
  const { location } = reportLocation;
  useEffect(() => {
    if (hasDraft) drafts.saveDraft(draftKey, { ...getValues(), lat: null, lon: null, ...location });
  }, [hasDraft, drafts, draftKey, getValues, location]);

  return { form, reportLocation };
}
