export function onUncaughtError(record: (error: unknown) => Promise<void>): () => void {
  const listener = (event: ErrorEvent): void => void record(event.error ?? event.message);
  window.addEventListener('error', listener);
  return () => window.removeEventListener('error', listener);
}
