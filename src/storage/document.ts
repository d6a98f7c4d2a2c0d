import Joi from 'joi';
import type { AppData } from '@/domain/appData';
import { RECORD_SCHEMAS, type CollectionName } from './collections';
import { RECORD_OPTIONS } from './schemas/common';

const FORMAT_VERSION = 1;

interface StoredDocument {
  version: number;
  /** A single-valued collection holds one record or none. */
  records: unknown[];
  appliedCommandIds?: unknown[];
}

const documentSchema = Joi.object<StoredDocument>({
  version: Joi.valid(FORMAT_VERSION).required(),
  records: Joi.array().required(),
  appliedCommandIds: Joi.array(),
});

interface DecodedDocument {
  /** The properties of `AppData` that the document supplies. */
  values: Partial<AppData>;
  /** True when the text or any record in it was invalid. */
  isCorrupt: boolean;
}

export function encodeDocument(name: CollectionName, data: AppData): string {
  const value = data[name];
  const document: StoredDocument = {
    version: FORMAT_VERSION,
    records: value === null ? [] : [value].flat(),
    appliedCommandIds: name === 'contractions' ? data.appliedCommandIds : undefined,
  };
  return JSON.stringify(document);
}

/** Keeps every valid record of `text`. `defaults` tells lists from single values. */
export function decodeDocument(
  name: CollectionName,
  text: string,
  defaults: AppData,
): DecodedDocument {
  const document = parseDocument(text);
  if (!document) return { values: {}, isCorrupt: true };
  const schema = RECORD_SCHEMAS[name];
  const records = document.records.filter(
    (record) => !schema.validate(record, RECORD_OPTIONS).error,
  );
  const value = Array.isArray(defaults[name]) ? records : (records[0] ?? defaults[name]);
  const values: Partial<AppData> = { [name]: value };
  if (name === 'contractions') {
    values.appliedCommandIds = (document.appliedCommandIds ?? []).filter(
      (id) => typeof id === 'string',
    );
  }
  return { values, isCorrupt: records.length < document.records.length };
}

function parseDocument(text: string): StoredDocument | null {
  try {
    const { value, error } = documentSchema.validate(JSON.parse(text), { convert: false });
    return error ? null : value;
  } catch {
    return null;
  }
}
