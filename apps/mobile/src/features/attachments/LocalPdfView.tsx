import { useLingui } from '@lingui/react/macro';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';
import { useDependencies } from '../../ports/Dependencies';
import { EmptyState } from '../../ui/EmptyState';

export function LocalPdfView({ uri }: { uri: string }): ReactNode {
  const { t } = useLingui();
  const { PdfView } = useDependencies();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (failedUri !== uri) return <PdfView uri={uri} onError={() => setFailedUri(uri)} />;
  return (
    <EmptyState icon={FileX} title={t`This PDF can't be shown here`} message={t`Try opening it in another app.`} />
  );
}
