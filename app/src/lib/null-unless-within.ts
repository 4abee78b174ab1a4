/** The work's result, or null if it fails or takes longer than the limit. */
export async function nullUnlessWithin<T>(limitMs: number, work: () => Promise<T>): Promise<T | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const limit = new Promise<null>((resolve) => {
    timer = setTimeout(resolve, limitMs, null);
  });
  try {
    return await Promise.race([work(), limit]);
  }
  catch {
    return null;
  }
  finally {
    clearTimeout(timer);
  }
}
