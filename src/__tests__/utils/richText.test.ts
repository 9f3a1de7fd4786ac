import fc from 'fast-check';

import { createExcerpt } from '../../utils/richText/createExcerpt';
import { createTextContent } from '../../utils/richText/createTextContent';
import { getListMarkers, getSpansText } from '../../utils/richText/paragraphs';
import { parseRichText } from '../../utils/richText/parseRichText';
import { getActiveFormats, getToggleActions } from '../../utils/richText/pellPage';
import { serializeRichText } from '../../utils/richText/serializeRichText';

describe('createTextContent', () => {
  it('keeps headings, lists, bold and italics', () => {
    const html =
      '<h2>Cells</h2><div>A <b><i>small</i></b> unit</div><ul><li>One</li></ul><ol><li>Two</li></ol>';

    expect(createTextContent(html)).toEqual({
      kind: 'text',
      html,
      plain: 'Cells\nA small unit\nOne\nTwo',
    });
  });

  it.each([
    ['a bare first line', 'One<div>Two</div>', '<div>One</div><div>Two</div>'],
    ['a line break', '<p>One<br>Two<br></p>', '<div>One</div><div>Two</div>'],
    ['a newline', '<div>One\r\nTwo</div>', '<div>One</div><div>Two</div>'],
    ['a blank line', 'a<div><br></div>b', '<div>a</div><div><br></div><div>b</div>'],
    ['trailing blank lines', '<div>a</div><div> </div><div><br></div>', '<div>a</div>'],
    ['indented source', '<ul>\n  <li>a</li>\n</ul>\n', '<ul><li>a</li></ul>'],
    ['a list inside a paragraph', '<p><ol><li><p>a</p></li></ol></p>', '<ol><li>a</li></ol>'],
    ['a nested list', '<ul><li>a<ul><li>b</li></ul></li></ul>', '<ul><li>a</li><li>b</li></ul>'],
    ['any heading level', '<h1>a</h1><h5>b</h5>', '<h2>a</h2><h2>b</h2>'],
    ['adjacent bold tags', '<strong>a</strong><b>b</b>', '<div><b>ab</b></div>'],
    ['an inline bold style', '<span style="font-weight: 700">a</span>', '<div><b>a</b></div>'],
    ['a cancelled bold tag', '<b style="font-weight:normal">a</b>', '<div>a</div>'],
    ['runs of spaces', '<div> a&nbsp; b</div>', '<div> a  b</div>'],
    ['unclosed tags', '<div><em>a', '<div><i>a</i></div>'],
    ['NUL and an unpaired surrogate', 'a\0b\ud83dc😀', '<div>abc😀</div>'],
  ])('normalizes %s', (_name, html, expectedHtml) => {
    expect(createTextContent(html).html).toBe(expectedHtml);
  });

  it('keeps only the text and line breaks of styled content with an image and a script', () => {
    const html = `<style>p { color: red }</style>
      <p style="font-size: 8px" onclick="run()">First <a href="https://example.com">link</a></p>
      <img src="https://example.com/a.png" onerror="run()"><script>run()</script>
      <iframe src="https://example.com">Frame</iframe><svg><text>Icon</text></svg><!-- Comment -->
      <p>Second</p>`;

    expect(createTextContent(html).html).toBe('<div>First link</div><div>Second</div>');
  });

  it('keeps markup characters, a backslash, quotes and emoji as typed', () => {
    const html = `<div>3 &lt; 5 &amp;&amp; x &gt; 2 &lt;/div&gt; \\ "a" 'b' 👩‍🔬</div>`;

    expect(createTextContent(html)).toMatchObject({
      html,
      plain: `3 < 5 && x > 2 </div> \\ "a" 'b' 👩‍🔬`,
    });
  });

  it.each(['', '<br>', '<div>&nbsp; </div>', '<ul><li><br></li></ul>'])(
    'treats %j as empty',
    (html) => {
      expect(createTextContent(html)).toEqual({ kind: 'text', html: '', plain: '' });
    },
  );

  const arbitraryHtml = fc
    .array(
      fc.oneof(
        fc.string({ unit: 'binary', maxLength: 4 }),
        fc.constantFrom(' ', '\n', '<', '>', '&', '&lt;', '&#13;', '<img src=x onerror=y>'),
        fc
          .tuple(
            fc.constantFrom('', '/'),
            fc.constantFrom('div', 'p', 'br', 'b', 'i', 'h1', 'ul', 'ol', 'li', 'script', 'svg'),
          )
          .map(([slash, tagName]) => `<${slash}${tagName}>`),
      ),
      { size: 'medium' },
    )
    .map((parts) => parts.join(''));

  it('writes only the allowed tags, without attributes', () => {
    fc.assert(
      fc.property(arbitraryHtml, (html) => {
        const text = createTextContent(html).html.replace(/<\/?(div|h2|ul|ol|li|b|i|br)>/g, '');
        expect(text).not.toMatch(/[<>]/);
      }),
    );
  });

  it('reads back exactly the document that it wrote', () => {
    fc.assert(
      fc.property(arbitraryHtml, (html) => {
        const paragraphs = parseRichText(html);
        expect(parseRichText(serializeRichText(paragraphs))).toEqual(paragraphs);
      }),
    );
  });
});

it('restarts list numbers after another kind of line', () => {
  const paragraphs = parseRichText('<ol><li>a<li>b</ol><ul><li>c</ul>d<ol><li>e</ol>');

  expect(getListMarkers(paragraphs)).toEqual(['1.', '2.', '•', null, '1.']);
});

describe('createExcerpt', () => {
  function getExcerptLines(html: string) {
    return createExcerpt(html).paragraphs.map(({ spans }) => getSpansText(spans));
  }

  it('keeps a note of exactly 1,000 characters whole', () => {
    expect(createExcerpt(`<div>${'a'.repeat(1000)}</div>`).isTruncated).toBe(false);
  });

  it('cuts a long paragraph between words', () => {
    expect(getExcerptLines('fraction '.repeat(25_000))).toEqual([
      `${'fraction '.repeat(111).trim()}…`,
    ]);
  });

  it('does not cut an emoji', () => {
    expect(getExcerptLines(`a${'👩‍🔬'.repeat(500)}`)).toEqual([`a${'👩‍🔬'.repeat(199)}…`]);
  });

  it('keeps at most 20 lines', () => {
    const excerpt = createExcerpt('<div>a</div>'.repeat(21));

    expect(excerpt.paragraphs).toHaveLength(20);
    expect(excerpt.isTruncated).toBe(true);
  });
});

describe('pell actions', () => {
  it('ignores the states that the toolbar does not show', () => {
    const items = ['heading2', 'justifyLeft', { type: 'fontSize', value: '3' }, 'bold'];

    expect(getActiveFormats(items)).toEqual(['bold', 'heading']);
  });

  it('removes a list before it applies a heading', () => {
    expect(getToggleActions('heading', ['bulletList'])).toEqual(['unorderedList', 'heading2']);
  });

  it('removes a heading before it applies a list', () => {
    expect(getToggleActions('numberedList', ['heading'])).toEqual(['paragraph', 'orderedList']);
  });
});
