import { useState } from 'react';
import { useDependencies } from '../../ports/Dependencies';

/** Returns one id for as long as a form is open, so that a double tap or a retry creates one record. */
export function useNewRecordId(): string {
  const { idGenerator } = useDependencies();
  const [id] = useState(() => idGenerator.generateId());
  return id;
}
