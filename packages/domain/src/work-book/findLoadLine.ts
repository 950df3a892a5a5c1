import { getMaterialKey } from './getWorkTotals';
import type { WorkLine } from './schemas';

/** Takes one driver's lines of one project and day, and returns the line that counts their loads of `material`. */
export function findLoadLine(lines: WorkLine[], material: string | null): WorkLine | undefined {
  return lines.find(
    (line) =>
      line.quantity_unit === 'loads' && line.hours === 0 && getMaterialKey(line.material) === getMaterialKey(material),
  );
}
