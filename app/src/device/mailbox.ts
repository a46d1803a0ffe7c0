/** Passes events to listeners, and holds one that comes before any screen is there to listen. */
export const createMailbox = <Message>() => {
  const listeners = new Set<(message: Message) => void>();
  let held: Message[] = [];

  return {
    post: (message: Message) => {
      if (listeners.size === 0) held = [message];
      listeners.forEach((listener) => listener(message));
    },
    subscribe: (listener: (message: Message) => void) => {
      listeners.add(listener);
      held.splice(0).forEach((message) => listener(message));
      return () => void listeners.delete(listener);
    },
  };
};
