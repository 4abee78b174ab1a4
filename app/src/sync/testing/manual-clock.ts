export const settle = () => new Promise(resolve => setImmediate(resolve));

/** Time that moves only when told. */
export function manualClock(start = Date.parse('2027-01-06T12:00:00Z')) {
  let now = start;
  const timers = new Set<{ at: number; action: () => void }>();
  return {
    now: () => now,
    after(ms: number, action: () => void) {
      const timer = { at: now + ms, action };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Lets promises settle after each timer, as real time would. */
    async advance(ms: number) {
      const end = now + ms;
      while (true) {
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next)
          break;
        timers.delete(next);
        now = Math.max(now, next.at);
        next.action();
        await settle();
      }
      now = end;
    },
    /** As when the app is suspended: time passes, and no timer fires. */
    jump: (ms: number) => void (now += ms),
    cancelAll: () => timers.clear(),
  };
}
