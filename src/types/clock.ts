export type Unsubscribe = () => void;

/** Time source for engines, so that tests and replays can simulate it. */
export interface Clock {
  now(): number;
  /** Runs `callback` after `delayMs`; the returned function cancels it. */
  schedule(callback: () => void, delayMs: number): Unsubscribe;
}
