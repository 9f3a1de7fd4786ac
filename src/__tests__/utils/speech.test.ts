import fc from 'fast-check';

import { createTextContent } from '../../utils/richText/createTextContent';
import { findSentenceRanges, MAX_SENTENCE_LENGTH } from '../../utils/speech/findSentenceRanges';
import { createSentences, splitWords } from '../../utils/speech/sentences';

function splitSentences(text: string) {
  return findSentenceRanges(text).map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['One. Two! Three? Four', ['One.', 'Two!', 'Three?', 'Four']],
  ['Hola. ¿Qué tal? ¡Bien!', ['Hola.', '¿Qué tal?', '¡Bien!']],
  ['She said "Stop." Then she left.', ['She said "Stop."', 'Then she left.']],
  ['Pi is 3.14. Use it.', ['Pi is 3.14.', 'Use it.']],
  ['Ask Dr. Ruiz, see p. 12.', ['Ask Dr. Ruiz, see p. 12.']],
  ['Frutas, verduras, etc. son sanas.', ['Frutas, verduras, etc. son sanas.']],
  ['1. Read the text', ['1. Read the text']],
  ['  Spaces.   Around.  ', ['Spaces.', 'Around.']],
  [' ', []],
])('splits %j into sentences', (text, expectedSentences) => {
  expect(splitSentences(text)).toEqual(expectedSentences);
});

it('splits dictation without punctuation between words', () => {
  const sentences = splitSentences('word '.repeat(50));

  expect(sentences).toEqual(['word '.repeat(48).trim(), 'word word']);
});

it('speaks every character of any text once, within the length limit', () => {
  const unit = fc.constantFrom('a', 'B', 'fraction'.repeat(20), '.', '?', ' ', '\t', '😀', '1');
  fc.assert(
    fc.property(fc.string({ unit, size: 'large' }), (text) => {
      const sentences = splitSentences(text);

      expect(sentences.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(sentences.filter(({ length }) => length > MAX_SENTENCE_LENGTH)).toEqual([]);
    }),
  );
});

it('makes a sentence of each heading and list item, and skips blank lines', () => {
  const content = createTextContent('<h2>Title</h2><div><br></div><ol><li>One</li></ol>');

  expect(createSentences(content)).toMatchObject([
    { text: 'Title', listMarker: null, blockKind: 'text' },
    { text: 'One', listMarker: '1.', blockKind: null },
  ]);
});

it('keeps the formatting inside each word', () => {
  const [, sentence] = createSentences(createTextContent('First. An <b>un</b>fair test'));

  expect(splitWords(sentence!)[1]).toEqual({
    start: 3,
    end: 9,
    spans: [
      { text: 'un', isBold: true, isItalic: false },
      { text: 'fair', isBold: false, isItalic: false },
    ],
  });
});
