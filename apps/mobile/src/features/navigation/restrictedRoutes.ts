// The server enforces access. These lists keep a link from opening a screen that the role cannot use, and close such a
// screen when the role changes.

export const FOREMAN_ROUTES = [
  'checks/index',
  'deviations/review',
  'jobs/[id]',
  'known-places/[id]',
  'known-places/index',
  'plan',
  'report-preview',
  'report-sends/[id]',
  'report-sends/index',
  'send-report',
  'trips/review/[id]',
  'trips/review/index',
  'trips/review/unassigned',
  'work-lines/export',
];

export const ADMIN_ROUTES = [
  'administration/assets/[id]',
  'administration/assets/index',
  'administration/checklists/[id]',
  'administration/checklists/index',
  'administration/deletion-requests',
  'administration/import',
  'administration/index',
  'administration/projects/[id]',
  'administration/projects/index',
  'administration/trackers/index',
  'administration/trackers/keys',
  'administration/trackers/new-key',
  'administration/users/[id]',
  'administration/users/index',
];
