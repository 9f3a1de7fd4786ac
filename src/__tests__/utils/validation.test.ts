import * as v from 'valibot';

import { classInputSchema, folderInputSchema } from '../../utils/validation';

function parseName(name: string) {
  return v.safeParse(folderInputSchema.entries.name, name);
}

function parseNumber(number: string) {
  return v.safeParse(classInputSchema.entries.number, number);
}

describe('folder name', () => {
  it.each([
    ['surrounding spaces', '  Maths ', 'Maths'],
    ['a pasted line break', 'Social\r\nstudies', 'Social studies'],
    ['60 emoji', '📐'.repeat(60), '📐'.repeat(60)],
    ['60 emoji sequences', '👩‍🏫'.repeat(60), '👩‍🏫'.repeat(60)],
  ])('accepts %s', (_description, name, expected) => {
    expect(parseName(name)).toMatchObject({ success: true, output: expected });
  });

  it.each([
    ['only spaces', '   ', 'required'],
    ['61 characters', 'a'.repeat(61), 'tooLong'],
    ['61 emoji', '📐'.repeat(61), 'tooLong'],
  ])('rejects %s', (_description, name, expectedMessage) => {
    expect(parseName(name).issues?.[0].message).toBe(expectedMessage);
  });
});

describe('class number', () => {
  it.each([
    ['007', 7],
    [' 3 ', 3],
  ])('reads "%s" as %d', (number, expected) => {
    expect(parseNumber(number)).toMatchObject({ success: true, output: expected });
  });

  it.each([
    ['', 'required'],
    ['2.5', 'wholeNumber'],
    ['1e3', 'wholeNumber'],
    ['-1', 'wholeNumber'],
    ['0', 'numberTooSmall'],
    ['1000000000', 'numberTooLarge'],
  ])('rejects "%s" with %s', (number, expectedMessage) => {
    expect(parseNumber(number).issues?.[0].message).toBe(expectedMessage);
  });
});

describe('class title', () => {
  it('stores a blank title as null', () => {
    expect(v.parse(classInputSchema.entries.title, '  ')).toBeNull();
  });

  it('rejects 81 characters', () => {
    expect(v.is(classInputSchema.entries.title, 'a'.repeat(81))).toBe(false);
  });
});
