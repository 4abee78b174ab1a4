export function onUncaughtError(record: (error: unknown) => Promise<void>): () => void {
  const previous = ErrorUtils.getGlobalHandler();
  // React Native's handler is what ends the app on a fatal error, so it waits for the report.
  ErrorUtils.setGlobalHandler((error, isFatal) => void record(error).finally(() => previous(error, isFatal)));
  return () => ErrorUtils.setGlobalHandler(previous);
}
