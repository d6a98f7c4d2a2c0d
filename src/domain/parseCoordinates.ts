import { convert } from 'geo-coordinates-parser';
import { createCoordinates, type Coordinates } from './coordinates';
import type { Language } from './model';
import { parseDecimal } from './parseDecimal';

type CoordinatesError = 'incomplete' | 'outOfRange' | 'linkWithoutPosition' | 'unreadable';
type CoordinatesResult = { coordinates: Coordinates } | { error: CoordinatesError };

type Pair = [lat: number, lon: number];

const LINK_PATTERN = /geo:|:\/\/|\b(maps|goo|google|osm|openstreetmap)\.[a-z]/i;
const LINK_NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const LINK_PAIR = String.raw`${LINK_NUMBER},[+\s]*${LINK_NUMBER}`;

/** A pin or destination comes before the centre of the view, which can be streets away. */
const LINK_POSITION_PATTERNS = [
  String.raw`!3d${LINK_NUMBER}!4d${LINK_NUMBER}(?!.*!3d)`,
  String.raw`[?&]mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  String.raw`[?&](?:q|query|daddr|destination|coordinate)=(?:loc:)?${LINK_PAIR}`,
  String.raw`/maps/(?:place|search)/${LINK_PAIR}`,
  // `geo:0,0` is the placeholder of a URI whose query holds the place.
  String.raw`geo:(?!0,0(?![.\d]))${LINK_PAIR}`,
  String.raw`[?&]ll=${LINK_PAIR}`,
  // The view of a route is centred between its ends, not on the destination.
  String.raw`/maps/(?!dir/)(?:[^@]*/)?@${LINK_PAIR}`,
  String.raw`#map=[\d.]+/${LINK_NUMBER}/${LINK_NUMBER}`,
].map((source) => new RegExp(source, 'i'));

/** `O` is Ost in German, and oeste or ouest in the other three. English has no such letter. */
const HEMISPHERE_OF_LETTER_O: Record<Language, string> = {
  en: 'O',
  es: 'W',
  fr: 'W',
  de: 'E',
  pt: 'W',
};

const DEGREES = String.raw`([+-]?\d+(?:[.,]\d+)?) ?°?`;
const UNSIGNED_DEGREES = String.raw`(\d+(?:[.,]\d+)?) ?°?`;
const SEPARATOR = '(?: ?[,;/] ?| )';
const SIGNED_PAIR_PATTERN = new RegExp(`^${DEGREES}${SEPARATOR}${DEGREES}$`);
const HEMISPHERE_PAIR_PATTERN = new RegExp(
  `^${UNSIGNED_DEGREES} ?([NS])${SEPARATOR}?${UNSIGNED_DEGREES} ?([EW])$`,
);
const SINGLE_VALUE_PATTERN = new RegExp(`^${DEGREES} ?[NSEW]?[,;]?$`);
/** `51,5,7` is either 51.5 and 7, or 51 and 5.7. */
const AMBIGUOUS_COMMAS_PATTERN = /^[+-]?\d+,\d+,\d+$/;

/** Reads a typed or pasted position: a pair, degrees and minutes, a `geo:` URI or a map link. */
export function parseCoordinates(text: string, language: Language): CoordinatesResult {
  if (LINK_PATTERN.test(text)) return createResult(readLink(text), 'linkWithoutPosition');
  const normalizedText = normalizePair(text, language);
  if (SINGLE_VALUE_PATTERN.test(normalizedText)) return { error: 'incomplete' };
  const pair =
    readSignedPair(normalizedText) ??
    readHemispherePair(normalizedText) ??
    readDegreesAndMinutes(normalizedText);
  return createResult(pair, 'unreadable');
}

function createResult(pair: Pair | null, missingPairError: CoordinatesError): CoordinatesResult {
  if (!pair) return { error: missingPairError };
  const coordinates = createCoordinates(...pair);
  return coordinates ? { coordinates } : { error: 'outOfRange' };
}

function readLink(link: string): Pair | null {
  // Unlike decodeURIComponent, this cannot throw on a link that was cut short.
  const decodedLink = link.replace(/%([2-7][\da-f])/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  const match = LINK_POSITION_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match ? [Number(match[1]), Number(match[2])] : null;
}

function normalizePair(text: string, language: Language): string {
  return text
    .replace(/[()[\]\s\u200e\u200f]+/g, ' ')
    .trim()
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace('O', HEMISPHERE_OF_LETTER_O[language])
    .replace('L', 'E');
}

function readDegrees(text = '', hemisphere?: string): number {
  const sign = hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return sign * (parseDecimal(text) ?? NaN);
}

function readSignedPair(text: string): Pair | null {
  const match = AMBIGUOUS_COMMAS_PATTERN.test(text) ? null : SIGNED_PAIR_PATTERN.exec(text);
  return match && [readDegrees(match[1]), readDegrees(match[2])];
}

function readHemispherePair(text: string): Pair | null {
  const match = HEMISPHERE_PAIR_PATTERN.exec(text);
  return match && [readDegrees(match[1], match[2]), readDegrees(match[3], match[4])];
}

/** Requires hemisphere letters: without them the library drops the sign of `-0°`. */
function readDegreesAndMinutes(text: string): Pair | null {
  if (!/^[^-]*°[^-]*$/.test(text) || !/[NS]/.test(text)) return null;
  try {
    const { decimalLatitude, decimalLongitude } = convert(text);
    return [decimalLatitude, decimalLongitude];
  } catch {
    return null;
  }
}
