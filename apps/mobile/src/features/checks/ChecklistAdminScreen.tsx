import type { AssetKind } from '@groundworks/domain/assets/schemas';
import type { ChecklistTemplate } from '@groundworks/domain/checks/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { LinkRow } from '../../ui/LinkRow';
import { Screen } from '../../ui/Screen';
import { assetIcons } from '../assets/assetIcons';

const defaultTemplateLabels: Record<AssetKind, MessageDescriptor> = {
  machine: msg`Default for machines`,
  vehicle: msg`Default for vehicles`,
};

function TemplateRow({ template }: { template: ChecklistTemplate }): ReactNode {
  const { t } = useLingui();
  const itemCount = template.items.length;
  const size = t({ message: plural(itemCount, { one: '# item', other: '# items' }), context: 'checklist' });
  return (
    <LinkRow
      href={`/administration/checklists/${template.id}`}
      icon={assetIcons[template.asset_kind]}
      title={template.name}
      subtitle={template.is_default ? `${size} · ${t(defaultTemplateLabels[template.asset_kind])}` : size}
    />
  );
}

export function ChecklistAdminScreen(): ReactNode {
  const { t } = useLingui();
  const { checklistTemplates } = useReferenceData();
  return (
    <Screen
      title={t`Checklists`}
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t`New checklist`}
          onPress={() => router.navigate('/administration/checklists/new')}
        />
      }
    >
      <CardList
        items={checklistTemplates}
        renderItem={(template) => <TemplateRow template={template} />}
        getSearchText={(template) => template.name}
        emptyState={<EmptyState icon={ClipboardList} title={t`No checklists yet`} />}
      />
    </Screen>
  );
}
