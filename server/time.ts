export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

/** An ISO 8601 time in UTC with milliseconds. Two of them compare correctly as strings. */
export type Instant = string;

export const secondsAfter = (start: Instant, seconds: number): Instant =>
  new Date(Date.parse(start) + seconds * 1000).toISOString();

export const minutesAfter = (start: Instant, minutes: number) => secondsAfter(start, minutes * 60);

export const secondsBetween = (start: Instant, end: Instant) =>
  (Date.parse(end) - Date.parse(start)) / 1000;
