import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../session/SessionContext';
import { LoadingState } from '../../ui/EmptyState';
import { ErrorNotice } from '../../ui/Notice';
import { spacing } from '../../ui/theme';
import { LocalPdfView } from './LocalPdfView';

/** Fills its parent with the PDF that the server generates at `path`. */
export function ServerPdfView({ path }: { path: string }): ReactNode {
  const { t } = useLingui();
  const { files } = useSession();
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: ['server-pdf', path],
    queryFn: () => files.fetchExport(path, 'preview.pdf'),
    staleTime: Infinity,
  });

  if (uri !== undefined) return <LocalPdfView uri={uri} />;
  return (
    <View style={styles.status}>
      {error ? (
        <ErrorNotice error={error} onRetry={() => void refetch()} />
      ) : (
        <LoadingState message={t`Creating the PDF…`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { flex: 1, justifyContent: 'center', padding: spacing.lg } });
