export const timeOfDay = (instant: string) =>
  new Date(instant).toLocaleTimeString([], { timeStyle: 'medium' });

export const dateAndTime = (instant: string) =>
  new Date(instant).toLocaleString([], {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });

export function duration(seconds: number | null | undefined) {
  if (typeof seconds !== 'number') return '–';
  const whole = Math.round(seconds);
  return whole < 60 ? `${whole}s` : `${Math.floor(whole / 60)}m ${whole % 60}s`;
}
