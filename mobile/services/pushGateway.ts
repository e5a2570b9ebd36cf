/** Says which list changed, never how: the app asks the server for the rest. */
export type PushMessage =
  | { about: 'wishlist' }
  | { about: 'event'; eventId: string }
  | { about: 'sharedList'; token: string };

type Handler = (message: PushMessage) => void;

export interface PushGateway {
  register(): Promise<void>;
  /** Returns the function that removes the handler. */
  onMessage(handler: Handler): () => void;
  unregister(): Promise<void>;
}

export interface LocalPushGateway extends PushGateway {
  emit(message: PushMessage): void;
}

/** Registers with no vendor. Its only messages are those handed to `emit`. */
export function createLocalPushGateway(): LocalPushGateway {
  const handlers = new Set<Handler>();
  return {
    register: () => Promise.resolve(),
    unregister: () => Promise.resolve(),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: (message) => handlers.forEach((handler) => handler(message)),
  };
}
