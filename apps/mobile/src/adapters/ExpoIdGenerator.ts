import { randomUUID } from 'expo-crypto';
import type { IdGenerator } from '../ports/IdGenerator';

export class ExpoIdGenerator implements IdGenerator {
  generateId(): string {
    return randomUUID();
  }
}
