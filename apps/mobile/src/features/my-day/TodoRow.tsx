import type { Todo } from '@groundworks/domain/my-day/getTodos';
import { useLingui } from '@lingui/react/macro';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { LinkRow, type LinkRowProps } from '../../ui/LinkRow';

const MAX_VEHICLE_NAME_COUNT = 2;

function useTodoLink(todo: Todo): LinkRowProps {
  const { t } = useLingui();
  const { assetsById, projectsById } = useReferenceData();
  const { formatDatePattern } = useFormatters();
  const today = useToday();

  switch (todo.kind) {
    case 'check_missing':
      return {
        href: `/checks/new?assetId=${todo.assetId}`,
        icon: ClipboardCheck,
        tone: 'danger',
        title: t`Pre-start check missing`,
        subtitle: assetsById.get(todo.assetId)?.name,
      };
    case 'unconfirmed_trips':
    case 'unassigned_trips': {
      const { tripCount, assetIds } = todo;
      const names = assetIds.slice(0, MAX_VEHICLE_NAME_COUNT).map((id) => assetsById.get(id)?.name);
      const subtitle = (assetIds.length > names.length ? [...names, '…'] : names).join(', ');
      return todo.kind === 'unconfirmed_trips'
        ? { href: '/trips', icon: Route, title: t`Unconfirmed trips (${tripCount})`, subtitle }
        : {
            href: '/trips/review/unassigned',
            icon: UserSearch,
            title: t`Trips without a driver (${tripCount})`,
            subtitle,
          };
    }
    case 'diary_missing':
    case 'hours_missing': {
      const href = `/close-day?projectId=${todo.projectId}&date=${todo.date}`;
      const projectName = projectsById.get(todo.projectId)?.name ?? '';
      const subtitle =
        todo.date === today ? projectName : `${formatDatePattern(todo.date, 'EEE d MMM')} · ${projectName}`;
      return todo.kind === 'diary_missing'
        ? { href, icon: NotebookPen, title: t`Diary entry missing`, subtitle }
        : { href, icon: Timer, title: t`Hours missing`, subtitle };
    }
  }
}

export function TodoRow({ todo }: { todo: Todo }): ReactNode {
  const link = useTodoLink(todo);
  return <LinkRow tone="warning" {...link} />;
}
