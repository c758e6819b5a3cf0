function createAbortError(): Error {
  return new Error('The signal was aborted');
}

/** React Native's `AbortSignal` lacks `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw createAbortError();
}

/** Rejects at the abort, also when the native call behind `promise` never settles. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createAbortError());
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).finally(() => {
      signal.removeEventListener('abort', handleAbort);
    });
  });
}
