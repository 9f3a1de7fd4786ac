import { i18n } from '../../i18n';
import { en } from '../../i18n/locales/en';
import { es } from '../../i18n/locales/es';

function listMessages(tree: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

/** Maps each key to its placeholders. A singular form may spell out its count. */
function mapPlaceholders(tree: object) {
  return Object.fromEntries(
    listMessages(tree).map(([key, message]) => [
      key,
      [...new Set(message.match(/{{.+?}}/g))]
        .filter((placeholder) => !(key.endsWith('_one') && placeholder === '{{count}}'))
        .sort(),
    ]),
  );
}

it('has the same keys and placeholders in Spanish as in English', () => {
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

it('has no empty message', () => {
  const messages = [...listMessages(en), ...listMessages(es)];

  expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
});

it("inserts a student's text without escaping or interpreting it", () => {
  const label = '<b> & $t(common.save) {{label}}';

  expect(i18n.t('common.increase', { label, lng: 'en' })).toBe(`Increase: ${label}`);
});
