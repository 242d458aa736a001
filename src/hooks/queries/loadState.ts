export type LoadState<T> = {
  /** Undefined until the first load succeeds. It stays after a later failure. */
  data: T | undefined;
  isLoading: boolean;
  error: unknown;
  retry: () => void;
};
