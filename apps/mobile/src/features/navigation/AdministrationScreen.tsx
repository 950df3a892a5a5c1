import { useLingui } from '@lingui/react/macro';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HardHat from 'lucide-react-native/icons/hard-hat';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Tractor from 'lucide-react-native/icons/tractor';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Screen } from '../../ui/Screen';
import { DeletionRequestsRow } from '../account/DeletionRequestsRow';

export function AdministrationScreen(): ReactNode {
  const { t } = useLingui();
  const { company } = useReferenceData();
  return (
    <Screen title={t`Administration`} subtitle={company.name}>
      <RowGroup>
        <LinkRow href="/administration/users" icon={Users} title={t`People`} subtitle={t`Invitations and roles`} />
        <LinkRow
          href="/administration/assets"
          icon={Tractor}
          title={t`Machines and vehicles`}
          subtitle={t`Registration, trackers and inspections`}
        />
        <LinkRow href="/administration/projects" icon={HardHat} title={t`Projects`} subtitle={t`Customers and sites`} />
      </RowGroup>
      <RowGroup>
        <LinkRow
          href="/administration/import"
          icon={FileSpreadsheet}
          title={t`Import from a spreadsheet`}
          subtitle={t`People, machines or projects from Excel or CSV`}
        />
        <LinkRow
          href="/administration/checklists"
          icon={ClipboardList}
          title={t`Checklists`}
          subtitle={t`Items in the pre-start check`}
        />
        <LinkRow
          href="/administration/trackers"
          icon={RadioTower}
          title={t`Trackers`}
          subtitle={t`Connect GPS trackers and see their status`}
        />
        <DeletionRequestsRow />
      </RowGroup>
    </Screen>
  );
}
