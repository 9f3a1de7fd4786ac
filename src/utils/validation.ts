import * as v from 'valibot';

import {
  MAX_CAPTION_LENGTH,
  MAX_CLASS_NUMBER,
  MAX_CLASS_TITLE_LENGTH,
  MAX_FOLDER_NAME_LENGTH,
} from '../config/limits';
import { AppError } from '../types/errors';
import { FOLDER_COLORS } from '../types/records';
import { countCharacters, normalizeLine } from './text';

// Forms and services share these schemas. Each issue message is a key of `notebook.validation`.

function createLineSchema(maxLength: number): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeLine),
    v.check((line) => countCharacters(line) <= maxLength, 'tooLong'),
  );
}

export function createRequiredLineSchema(maxLength: number): v.GenericSchema<string, string> {
  return v.pipe(createLineSchema(maxLength), v.nonEmpty('required'));
}

/** A blank line becomes null. */
export function createOptionalLineSchema(
  maxLength: number,
): v.GenericSchema<string, string | null> {
  return v.pipe(
    createLineSchema(maxLength),
    v.transform((line) => line || null),
  );
}

export const folderInputSchema = v.object({
  name: createRequiredLineSchema(MAX_FOLDER_NAME_LENGTH),
  color: v.picklist(FOLDER_COLORS),
});
export type FolderInput = v.InferInput<typeof folderInputSchema>;

export const classInputSchema = v.object({
  number: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('required'),
    v.digits('wholeNumber'),
    v.transform(Number),
    v.minValue(1, 'numberTooSmall'),
    v.maxValue(MAX_CLASS_NUMBER, 'numberTooLarge'),
  ),
  date: v.pipe(v.string(), v.isoDate()),
  title: createOptionalLineSchema(MAX_CLASS_TITLE_LENGTH),
});
export type ClassInput = v.InferInput<typeof classInputSchema>;

export const captionInputSchema = v.object({
  caption: createOptionalLineSchema(MAX_CAPTION_LENGTH),
});

/** Throws `invalid_input` with the field's path, and without the student's value. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: v.InferInput<Schema>,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    const [issue] = result.issues;
    throw new AppError('invalid_input', `${v.getDotPath(issue) ?? 'input'} failed ${issue.type}`);
  }
  return result.output;
}
