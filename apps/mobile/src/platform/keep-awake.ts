export interface KeepAwake {
  /** Prevents the screen from locking until the returned function is called. */
  acquireLock(tag: string): () => void;
}
