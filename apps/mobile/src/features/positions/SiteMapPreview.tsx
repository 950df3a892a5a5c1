import type { Project } from '@groundworks/domain/projects/schemas';
import type { ReactNode } from 'react';
import { getProjectPin } from './pin/Pin';
import { PinPreview } from './pin/PinPreview';

/** Renders nothing for a project without a pin. */
export function SiteMapPreview({ project }: { project: Pick<Project, 'lat' | 'lon' | 'radius_m'> }): ReactNode {
  const pin = getProjectPin(project);
  return pin && <PinPreview pin={pin} />;
}
