/** `5:47:12` for 20,832 seconds. */
export function formatDuration(totalSeconds: number): string {
  const padToTwoDigits = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(totalSeconds / 60);
  return `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}:${padToTwoDigits(totalSeconds % 60)}`;
}
