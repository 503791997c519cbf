import { runInThisContext } from 'node:vm';

/** Sets the time zone of `Date`, given as an IANA name. */
export function setTimeZone(timeZone: string): void {
  // A test's `process` is a copy; only a change to the real one resets Node's time zone.
  const realProcess = runInThisContext('process') as NodeJS.Process;
  realProcess.env.TZ = timeZone;
}
