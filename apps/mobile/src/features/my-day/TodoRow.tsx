import type { Todo } from '@groundworks/domain/my-day/getTodos';
import { useLingui } from '@lingui/react/macro';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { LinkRow } from '../../ui/LinkRow';

export function TodoRow({ todo }: { todo: Todo }): ReactNode {
  const { t } = useLingui();
  const { assetsById, projectsById } = useReferenceData();
  const { formatDatePattern } = useFormatters();
  const today = useToday();

  if (todo.kind === 'check_missing') {
    return (
      <LinkRow
        href={`/checks/new?assetId=${todo.assetId}`}
        icon={ClipboardCheck}
        tone="danger"
        title={t`Pre-start check missing`}
        subtitle={assetsById.get(todo.assetId)?.name}
      />
    );
  }

  if (todo.kind === 'unconfirmed_trips') {
    const { tripCount, assetIds } = todo;
    return (
      <LinkRow
        href="/trips"
        icon={Route}
        tone="warning"
        title={t`Unconfirmed trips (${tripCount})`}
        subtitle={assetIds.map((id) => assetsById.get(id)?.name).join(', ')}
      />
    );
  }

  const isDiaryTodo = todo.kind === 'diary_missing';
  const projectName = projectsById.get(todo.projectId)?.name ?? '';
  return (
    <LinkRow
      href={`/close-day?projectId=${todo.projectId}&date=${todo.date}`}
      icon={isDiaryTodo ? NotebookPen : Timer}
      tone="warning"
      title={isDiaryTodo ? t`Diary entry missing` : t`Hours missing`}
      subtitle={todo.date === today ? projectName : `${formatDatePattern(todo.date, 'EEE d MMM')} · ${projectName}`}
    />
  );
}
