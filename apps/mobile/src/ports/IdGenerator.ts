export interface IdGenerator {
  /** Returns a random UUID in lower case. */
  generateId(): string;
}
