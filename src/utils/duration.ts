import { padTwoDigits } from './text';

/** `5:47:12` for 20,832 seconds. */
export function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(totalSeconds % 60)}`;
}
