/** Starts on a Wednesday afternoon in term time, outside quiet hours. */
export function createTestClock(start = '2026-05-13T15:00:00+09:00') {
  let instant = Date.parse(start);
  return {
    now: () => instant,
    set: time => void (instant = Date.parse(time)),
    advance: milliseconds => void (instant += milliseconds),
  };
}
