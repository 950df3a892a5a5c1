import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useDependencies } from '../../../ports/Dependencies';
import { useSession } from '../../../session/SessionContext';
import { Card } from '../../../ui/Card';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

interface CopyCardProps {
  title: string;
  instruction: string;
  value: string;
  copyLabel: string;
}

function CopyCard({ title, instruction, value, copyLabel }: CopyCardProps): ReactNode {
  const { t } = useLingui();
  const { clipboard, dialogs } = useDependencies();
  const copyMutation = useMutation({
    mutationFn: () => clipboard.copyText(value),
    onSuccess: () => dialogs.showToast(t`Copied`),
  });
  return (
    <Section title={title}>
      <Card>
        <Text variant="detail" color="textMuted">
          {instruction}
        </Text>
        <Text selectable variant="detail" numberOfLines={4} style={styles.value}>
          {value}
        </Text>
        <SubmitButton
          variant="secondary"
          icon={Copy}
          label={copyLabel}
          mutation={copyMutation}
          onPress={copyMutation.mutate}
        />
      </Card>
    </Section>
  );
}

function createTraccarSettings(forwardUrl: string, token: string): string {
  // Traccar doubles the delay after each attempt, so these retries span about nine hours.
  const settings = {
    'forward.type': 'json',
    'forward.url': forwardUrl,
    'forward.header': `Authorization: Bearer ${token}`,
    'forward.retry.enable': 'true',
    'forward.retry.delay': '2000',
    'forward.retry.count': '14',
    'forward.retry.limit': '100000',
  };
  return Object.entries(settings)
    .map(([key, value]) => `<entry key='${key}'>${value}</entry>`)
    .join('\n');
}

export function IngestTokenInstructions({ token }: { token: string }): ReactNode {
  const { t } = useLingui();
  const { api } = useSession();
  const ingestUrl = api.getUrl('/ingest/positions');
  return (
    <>
      <Notice message={t`The key is shown only once. Copy what you need now.`} />
      <CopyCard
        title={t`A phone as a tracker`}
        instruction={t`Install Traccar Client and enter this as its server URL. Its device identifier is the tracker ID.`}
        value={api.getUrl(`/ingest/osmand/${token}`)}
        copyLabel={t`Copy address`}
      />
      <CopyCard
        title={t`A Traccar server`}
        instruction={t`Add these lines to traccar.xml and restart Traccar.`}
        value={createTraccarSettings(api.getUrl('/ingest/traccar'), token)}
        copyLabel={t`Copy settings`}
      />
      <CopyCard
        title={t`Another tracker service`}
        instruction={t`Ask the supplier to send positions to ${ingestUrl} with this key as the bearer token.`}
        value={token}
        copyLabel={t`Copy key`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The system fonts draw a key's I and l alike.
  value: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
