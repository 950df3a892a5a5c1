import { hasDiaryContent } from '@groundworks/domain/diary/schemas';
import type { Project } from '@groundworks/domain/projects/schemas';
import { getUnreportedHours } from '@groundworks/domain/work-book/getUnreportedHours';
import { sumHours } from '@groundworks/domain/work-book/getWorkTotals';
import { useLingui } from '@lingui/react/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useDependencies } from '../../ports/Dependencies';
import { useSession } from '../../session/SessionContext';
import { type DraftForm, useDraftForm } from '../../ui/forms/useDraftForm';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { useQueuedToastTitle } from '../../ui/useQueuedToastTitle';
import type { RecentWork } from '../projects/queries';
import { useNewRecordFields } from '../projects/useNewRecordFields';
import { type CloseDayInput, type CloseDayOutput, createCloseDaySchema } from './formSchemas';
import { useSiteWeather } from './useSiteWeather';

const NO_MATERIAL = { material: null, quantity: null, quantity_unit: null };

interface HourField {
  key: string;
  lineId: string;
  assetId: string | null;
  defaultText: string;
}

interface CloseDayForm {
  form: DraftForm<CloseDayInput, CloseDayOutput>;
  hourFields: HourField[];
  forecast: string;
  mutation: UseMutationResult<void, Error, CloseDayOutput>;
}

/** Returns a field for each planned machine, an empty one without a job, and none once hours are reported. */
function useHourFields(date: string, { jobs, lines }: RecentWork): HourField[] {
  const { idGenerator } = useDependencies();
  const { formatNumber } = useFormatters();
  const [hourFields] = useState(() => {
    const isUnplanned = jobs.length === 0 && sumHours(lines) === 0;
    const plannedHours = isUnplanned ? [{ asset_id: null, hours: 0 }] : getUnreportedHours(jobs, lines);
    return plannedHours.map(({ asset_id, hours }) => ({
      key: `${date}:${asset_id ?? 'none'}`,
      lineId: idGenerator.generateId(),
      assetId: asset_id,
      defaultText: hours > 0 ? formatNumber(hours) : '',
    }));
  });
  return hourFields;
}

/**
 * A day without a draft takes over the latest earlier one, whose to-do may be gone, so that unsaved text shows again.
 * It never takes a later day's, or reporting old hours would put today's text in an old day's diary.
 */
function useDraftKey(projectId: string, date: string): string {
  const { drafts } = useSession();
  const [draftKey] = useState(() => {
    const prefix = `close-day:${projectId}`;
    const ownKey = `${prefix}:${date}`;
    const keys = [...drafts.valuesByKey.getState().keys()].filter((key) => key.startsWith(prefix) && key <= ownKey);
    return keys.sort().at(-1) ?? ownKey;
  });
  return draftKey;
}

/** `ownWork` is the user's jobs and lines on `date`. */
export function useCloseDayForm(project: Project, date: string, ownWork: RecentWork): CloseDayForm {
  const { t } = useLingui();
  const { outbox, userId } = useSession();
  const finishScreen = useFinishScreen();
  const toastTitle = useQueuedToastTitle(t`Saved`);
  const newFields = { ...useNewRecordFields(project), date };
  const forecast = useSiteWeather(project, date);
  const hourFields = useHourFields(date, ownWork);
  const form = useDraftForm(useDraftKey(project.id, date), createCloseDaySchema(hourFields), {
    hours: {},
    weather: null,
    text: '',
    photo_ids: [],
  });

  const mutation = useMutation({
    async mutationFn({ hours: hoursByKey, ...content }: CloseDayOutput): Promise<void> {
      if (hasDiaryContent(content)) {
        const weather = form.values.weather === null ? forecast : content.weather;
        await outbox.saveRecord('diary_entries', { ...newFields, ...content, weather, author_id: userId });
      }
      for (const { key, lineId, assetId } of hourFields) {
        const hours = hoursByKey[key] ?? 0;
        const line = { ...newFields, ...NO_MATERIAL, id: lineId, user_id: userId, asset_id: assetId, hours };
        if (hours > 0) await outbox.saveRecord('work_lines', line);
      }
    },
    onSuccess() {
      form.deleteDraft();
      finishScreen(toastTitle);
    },
  });

  return { form, hourFields, forecast, mutation };
}
