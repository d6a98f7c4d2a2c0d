import Joi from 'joi';
import { INTENSITY_RANGE } from '@/domain/contractions';
import type { ContractionEntry, EntryError } from '@/domain/editing';
import type { CompletedContraction } from '@/domain/model';
import { parseDecimal } from '@/domain/parseDecimal';
import { SECOND_MS } from '@/domain/time';
import type { Translate } from '@/i18n/translator';

const STOPWATCH_PATTERN = /^(\d+):([0-5]\d)$/;
const UNIT_PATTERN = /\s*s$/i;

export interface ContractionFormValues {
  /** Supplies the date, the minute and the milliseconds of the start. */
  startAt: number;
  startSeconds: string;
  durationSec: string;
  intensity: number | null;
}

/** Reads `65`, `65 s` or `1:05`; null for other text and for a negative or fractional number. */
export function parseSeconds(text: string): number | null {
  const [, minutes, seconds] = STOPWATCH_PATTERN.exec(text.trim()) ?? [];
  if (minutes) return Number(minutes) * 60 + Number(seconds);
  const value = parseDecimal(text.trim().replace(UNIT_PATTERN, ''));
  return value !== null && Number.isSafeInteger(value) && value >= 0 ? value : null;
}

export function createContractionFormSchema(t: Translate): Joi.ObjectSchema {
  return Joi.object({
    startAt: Joi.number(),
    startSeconds: createSecondsSchema(t('history.error.startSeconds'), 59),
    durationSec: createSecondsSchema(t('history.error.duration'), Infinity),
    intensity: Joi.number().integer().min(INTENSITY_RANGE.min).max(INTENSITY_RANGE.max).allow(null),
  });
}

/** Converts the text to plain digits. */
function createSecondsSchema(message: string, max: number): Joi.Schema {
  return Joi.any().custom((text: string, helpers) => {
    const seconds = parseSeconds(text);
    return seconds !== null && seconds <= max
      ? String(seconds)
      : helpers.message({ custom: message });
  });
}

export function getFormValues(
  contraction: Pick<CompletedContraction, 'startAt' | 'durationSec' | 'intensity'>,
): ContractionFormValues {
  const { startAt, durationSec, intensity } = contraction;
  const startSeconds = String(new Date(startAt).getSeconds());
  return { startAt, startSeconds, durationSec: String(durationSec), intensity };
}

/** A start or a duration that the user left alone keeps the milliseconds of `stored`. */
export function createEntry(
  id: string,
  form: ContractionFormValues,
  stored: CompletedContraction | null,
): ContractionEntry {
  const durationSec = Number(form.durationSec);
  const shiftSec = Number(form.startSeconds) - new Date(form.startAt).getSeconds();
  const startAt = form.startAt + shiftSec * SECOND_MS;
  const durationMs =
    stored?.durationSec === durationSec ? stored.endAt - stored.startAt : durationSec * SECOND_MS;
  return { id, startAt, endAt: startAt + durationMs, intensity: form.intensity };
}

/** The field whose value causes `error`. */
export function getErrorField(error: EntryError, entry: ContractionEntry, now: number) {
  const isStartInvalid =
    (error.type === 'future' && entry.startAt > now) ||
    (error.type === 'overlap' && error.otherStartAt <= entry.startAt);
  return isStartInvalid ? 'startAt' : 'durationSec';
}
