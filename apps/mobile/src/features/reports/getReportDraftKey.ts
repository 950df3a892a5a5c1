export function getReportDraftKey(projectId: string): string {
  return `report:${projectId}`;
}
