import { LANGUAGES } from '@/core/settings/settings';
import { CATALOGUES } from '@/locales/catalogues';
import english from '@/locales/en.json';

function flatten(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flatten(child, [...path, key]));
}

const placeholders = (text = '') => String([...new Set(text.match(/\{\{.*?\}\}/g))].sort());
const source = Object.fromEntries(flatten(english));

describe.each(LANGUAGES)('%s', (language) => {
  let strings, keys;
  beforeAll(async () => {
    strings = Object.fromEntries(flatten((await CATALOGUES[language]()).default));
    keys = Object.keys(strings);
  });

  test('has every string, and no others', () => {
    expect([...keys].sort()).toEqual(Object.keys(source).sort());
    expect(keys.filter((key) => strings[key].trim() === '')).toEqual([]);
  });

  test('keeps every placeholder', () => {
    const differs = (key) => placeholders(strings[key]) !== placeholders(source[key]);
    expect(keys.filter(differs)).toEqual([]);
  });

  test('has every plural form that the language needs for a count up to 1,000', () => {
    const rules = new Intl.PluralRules(language);
    const forms = [...new Set(Array.from({ length: 1001 }, (_, count) => rules.select(count)))];
    const counted = keys.filter(
      (key) => /_(one|other)$/.test(key) || /{{count}}/.test(source[key]),
    );
    const needed = counted.flatMap((key) =>
      forms.map((form) => `${key.replace(/_(one|other)$/, '')}_${form}`),
    );
    expect(needed).toContain('logbook.sessionCount_one');
    expect(needed.filter((key) => !(key in strings))).toEqual([]);
  });
});
