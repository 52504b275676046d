import Papa from 'papaparse';
import { LOCALES } from '../../domain/records';
import { createNumberFormats } from '../../i18n/formats/numberFormats';
import { formatCsvLines } from './csvText';

const ENGLISH = createNumberFormats('en');

function parseFirstField(line: string) {
  return Papa.parse<string[]>(line, { delimiter: ',', newline: '\r\n' }).data[0][0];
}

it('uses commas and a decimal point in en', () => {
  expect(formatCsvLines([['Tench', 1234.5, null]], ENGLISH)).toBe('Tench,1234.5,\r\n');
});

it.each(LOCALES.filter((locale) => locale !== 'en'))(
  'uses semicolons and a decimal comma in %s',
  (locale) => {
    expect(formatCsvLines([['Tench', 1234.5, null]], createNumberFormats(locale))).toBe(
      'Tench;1234,5;\r\n',
    );
  },
);

it.each(['=1+1', '+44 cm', '-2+3', '@home', '\t=1+1', '=1+1\nsecond line'])(
  'keeps %j as text',
  (text) => {
    expect(parseFirstField(formatCsvLines([[text]], ENGLISH))).toBe(`'${text}`);
  },
);

it.each([
  ['en', '-2.5\r\n'],
  ['de', '-2,5\r\n'],
] as const)('keeps a negative number a number in %s', (locale, expected) => {
  expect(formatCsvLines([[-2.5]], createNumberFormats(locale))).toBe(expected);
});

it('keeps delimiters, quotes, line breaks and accents inside one field', () => {
  const note = 'Żółty "pop-up", près du pont;\nși două';

  expect(parseFirstField(formatCsvLines([[note]], ENGLISH))).toBe(note);
});
