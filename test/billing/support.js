export const FREE_ENTITLEMENT = { isPro: false, productId: null, expiresAt: null };

export function createProEntitlement(productId, expiresAt = null) {
  return { isPro: true, productId, expiresAt };
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/** The event API of a native module that has one event. `emit` waits for the listeners' promises. */
export function createEventSource(supportedEventName) {
  const listeners = new Set();
  return {
    addListener(eventName, listener) {
      if (eventName !== supportedEventName) throw new Error(`Unsupported event: ${eventName}`);
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    async emit(event) {
      listeners.forEach((listener) => listener(event));
      await flushPromises();
    },
    getListenerCount: () => listeners.size,
  };
}
