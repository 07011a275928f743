/** The system's ways to run a closed app. Only `wakeUps.ts` knows the library behind them. */
export interface WakeUps {
  /** The signal aborts when the system's time is up. */
  define(work: (signal: AbortSignal) => Promise<void>): void;
  startPeriodic(): void;
  /** False when the parent has turned iOS's Background App Refresh off. */
  areAllowed(): Promise<boolean>;
  /** Android's one alarm. It rings in Doze, outlasts a kill and a reboot, and repeats while the app lives. */
  setAlarm(milliseconds: number): void;
  clearAlarm(): void;
}
