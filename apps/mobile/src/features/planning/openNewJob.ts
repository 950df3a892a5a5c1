import { router } from 'expo-router';

/** What the form of a new job starts with. A type alias, because route parameters need an index signature. */
export type NewJobParameters = {
  projectId?: string;
  userId?: string;
  assetId?: string;
};

export function openNewJob(date: string, parameters: NewJobParameters = {}): void {
  router.navigate({ pathname: '/jobs/new', params: { ...parameters, date } });
}
