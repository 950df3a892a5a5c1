import { useLingui } from '@lingui/react/macro';
import { useStore } from 'zustand';
import { useSession } from '../../session/SessionContext';

interface UploadStatus {
  label: string;
  /** Null unless the file is being sent. */
  percent: number | null;
  isRejected: boolean;
}

/** Returns null when the server has the file. */
export function useUploadStatus(attachmentId: string): UploadStatus | null {
  const { t } = useLingui();
  const state = useStore(useSession().uploads.statesById, (statesById) => statesById[attachmentId]);
  if (!state || state.upload.is_uploaded) return null;
  if (state.rejection) return { label: t`Upload refused`, percent: null, isRejected: true };
  if (state.sentBytes === null) return { label: t`Waiting to upload`, percent: null, isRejected: false };
  const percent = Math.floor((100 * state.sentBytes) / state.upload.size_bytes);
  return { label: t`Uploading ${percent}%`, percent, isRejected: false };
}
