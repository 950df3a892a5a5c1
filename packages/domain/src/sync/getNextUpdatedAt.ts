/** Returns the `updated_at` of an edit, which beats the version that it was made on whatever the clock says. */
export function getNextUpdatedAt(editedVersion: { updated_at?: string | null } | null | undefined, now: Date): string {
  if (!editedVersion?.updated_at) return now.toISOString();
  return new Date(Math.max(now.getTime(), Date.parse(editedVersion.updated_at) + 1)).toISOString();
}
