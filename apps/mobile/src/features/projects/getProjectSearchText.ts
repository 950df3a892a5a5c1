import type { Project } from '@groundworks/domain/projects/schemas';

export function getProjectSearchText(project: Project): string {
  return `${project.name} ${project.customer_name} ${project.site_address}`;
}
