type Coordinates = { latitude: number; longitude: number };

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const SIGNED = `([-+]?${NUMBER})`;
const POINT_DECIMAL = String.raw`([-+]?\d+(?:\.\d+)?)`;
const ANGLE = String.raw`(${NUMBER})\s*°?\s*(?:(${NUMBER})\s*['′’]\s*)?(?:(${NUMBER})\s*["″”]\s*)?`;

/** With decimal commas, a bare comma separates the two only when both have a fraction. */
const DECIMAL_PATTERNS = [
  new RegExp(String.raw`^${SIGNED}°?(?:\s*[;,]\s+|\s*;|\s+)${SIGNED}°?$`),
  /^([-+]?\d+[.,]\d+),([-+]?\d+[.,]\d+)$/,
  // In a map link, `!3d…!4d…` is the pin and `@…` only the centre of the view.
  new RegExp(`!3d${POINT_DECIMAL}!4d${POINT_DECIMAL}`),
  new RegExp(
    String.raw`(?:^geo:|/@|[?&](?:q|query|ll|coordinate)=)${POINT_DECIMAL}(?:,|%2C)${POINT_DECIMAL}`,
    'i',
  ),
];

/** `O` is left out: it is west in Spanish and Portuguese, but east in German. */
const HEMISPHERE_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EW])$`, 'i');

function toNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function toDegrees([degrees, minutes, seconds, hemisphere = '']: (string | undefined)[]): number {
  if (toNumber(minutes) >= 60 || toNumber(seconds) >= 60) return NaN;
  const magnitude = toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

function readDegrees(text: string): [latitude: number, longitude: number] {
  const angles = HEMISPHERE_PATTERN.exec(text);
  if (angles) return [toDegrees(angles.slice(1, 5)), toDegrees(angles.slice(5))];
  const decimals = DECIMAL_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return decimals ? [toNumber(decimals[1]), toNumber(decimals[2])] : [NaN, NaN];
}

/**
 * Reads latitude and longitude as map apps copy them: decimal degrees with a point or a comma,
 * degrees with minutes and a hemisphere, or a link that holds them. Returns null for anything else.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const bareText = text.trim().replace(/^\((.*)\)$/, '$1');
  const [latitude, longitude] = readDegrees(bareText.replaceAll('−', '-'));
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { latitude, longitude } : null;
}

/** Six decimals are about 10 cm. */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return [latitude, longitude].map((degrees) => Number(degrees.toFixed(6))).join(', ');
}
