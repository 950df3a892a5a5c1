import { XLSX_MIME } from '@groundworks/domain/documents/files';
import {
  type ImportKind,
  type ImportResult,
  ImportResultSchema,
  MAX_IMPORT_BYTES,
} from '@groundworks/domain/imports/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ApiError } from '../../api/errors';
import { useDependencies } from '../../ports/Dependencies';
import type { PickedFile } from '../../ports/FilePicker';
import { useSession } from '../../session/SessionContext';
import { useServerMutation } from '../../sync/useServerMutation';
import { useFinishScreen } from '../../ui/useFinishScreen';

// Android's document providers give a CSV file any of the last four.
const SPREADSHEET_MIME_TYPES = [
  XLSX_MIME,
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

interface Preview {
  file: PickedFile;
  result: ImportResult;
}

interface Import {
  preview: Preview | null;
  /** Picks a file and previews it. Cancelling the picker keeps the current preview. */
  previewMutation: UseMutationResult<void, Error, void>;
  importMutation: UseMutationResult<ImportResult, Error, PickedFile>;
}

export function useImport(kind: ImportKind): Import {
  const { t } = useLingui();
  const { filePicker, fileStorage } = useDependencies();
  const { transfers } = useSession();
  const finishScreen = useFinishScreen();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  // The picker returns a temporary copy, which may list the whole staff.
  useEffect(() => {
    if (!file) return;
    return () => fileStorage.deleteFile(file.uri);
  }, [file, fileStorage]);

  const importMutation = useServerMutation(
    (_api, { uri }: PickedFile) => transfers.postFile(`/imports/${kind}`, uri, ImportResultSchema),
    // The company's records may have changed since the preview.
    (importResult) => (importResult.error_count > 0 ? setResult(importResult) : finishScreen(t`Imported`)),
  );

  const previewMutation = useMutation({
    async mutationFn(): Promise<void> {
      const pickedFile = await filePicker.pickDocument(SPREADSHEET_MIME_TYPES);
      if (!pickedFile) return;
      setFile(pickedFile);
      setResult(null);
      importMutation.reset();

      // The server would close the connection during the upload, which looks like a loss of coverage.
      const byteCount = fileStorage.getFileSize(pickedFile.uri);
      if (byteCount > MAX_IMPORT_BYTES) {
        throw new ApiError(
          413,
          'spreadsheet_too_large',
          `file must be at most ${MAX_IMPORT_BYTES} bytes, received ${byteCount}`,
        );
      }
      setResult(await transfers.postFile(`/imports/${kind}?dry_run=true`, pickedFile.uri, ImportResultSchema));
    },
  });

  return { preview: file && result && { file, result }, previewMutation, importMutation };
}
