type EventChannel<T> = {
  emit: (event: T) => void;
  /** Returns a function that removes the handler. */
  subscribe: (handler: (event: T) => void) => () => void;
};

/** Has one handler at a time. Without one, as in a cold start, it holds the latest event. */
export function createEventChannel<T>(): EventChannel<T> {
  let activeHandler: ((event: T) => void) | null = null;
  let pendingEvent: T | null = null;

  return {
    emit(event) {
      if (activeHandler) activeHandler(event);
      else pendingEvent = event;
    },
    subscribe(handler) {
      activeHandler = handler;
      if (pendingEvent !== null) handler(pendingEvent);
      pendingEvent = null;
      return () => {
        activeHandler = null;
      };
    },
  };
}
