import { DomUtils, parseDocument } from 'htmlparser2';

import { APPROXIMATION_NOTE } from '../../src/domain/notices';
import { writeReportHtml } from '../../src/formats/reportHtml';
import { createFixtureRecords, createStockRecords } from './backupFixture';

const CREATED_AT = new Date(2026, 2, 14, 12).toISOString();

const parseReport = (records) => parseDocument(writeReportHtml(records, CREATED_AT));
const findElements = (parent, tagName) => DomUtils.getElementsByTagName(tagName, parent);
const listTexts = (parent, tagName) =>
  findElements(parent, tagName).map((element) => DomUtils.textContent(element));
const findPages = (report) => DomUtils.getElements({ class: 'page' }, report, true);

/** Lists the cell texts of each body row, without its swatch cell. */
function listRows(parent) {
  return findElements(findElements(parent, 'tbody'), 'tr').map((row) =>
    listTexts(row, 'td').slice(1),
  );
}

test('the stock comes first, followed by the active projects only', () => {
  expect(listTexts(parseReport(createFixtureRecords()), 'h2')).toEqual(['Stock', 'Autumn sampler']);
});

test('a stock row shows its owned, reserved and available skeins', () => {
  const [stockTable] = findElements(parseReport(createFixtureRecords()), 'table');
  expect(listRows(stockTable)).toContainEqual([
    'DMC',
    '310',
    'Black',
    '#000000',
    '4',
    '3.5',
    '0.5',
  ]);
});

test('a project row shows its needed, reserved, consumed and short skeins', () => {
  const [, projectTable] = findElements(parseReport(createFixtureRecords()), 'table');
  expect(listRows(projectTable)).toEqual([
    ['Acme', '321', '', '0.75', '0', '0', '0.75'],
    ['Anchor', '403', '(not in stock)', '2', '0', '0', '2'],
    ['DMC', '310', 'Black', '3', '1.5', '0.5', '0.5'],
  ]);
});

test('a swatch is an SVG shape filled with the exact hex', () => {
  const [swatch] = findElements(parseReport(createStockRecords([{ hex: '#AA3355' }])), 'rect');
  expect(swatch.attribs.fill).toBe('#AA3355');
});

test('markup in thread and project fields stays text', () => {
  const markup = '</td><img src="x">&amp;';
  const report = parseReport(
    createFixtureRecords((backup) => {
      Object.assign(backup.threads[4], { brand: markup, code: markup, name: markup });
      backup.projects[0].name = markup;
    }),
  );
  expect(findElements(report, 'img')).toEqual([]);
  expect(listRows(report)[0].slice(0, 3)).toEqual([markup, markup, markup]);
  expect(listTexts(report, 'h2')).toContain(markup);
});

test('an empty stock gives a message instead of a table', () => {
  const report = parseReport(createStockRecords([]));
  expect(listTexts(report, 'p')).toContain('No threads yet.');
  expect(findElements(report, 'table')).toEqual([]);
});

describe('a report of 500 threads', () => {
  const parseLargeReport = (overrides) =>
    parseReport(createStockRecords(Array(500).fill(overrides)));
  const report = parseLargeReport({});
  const pages = findPages(report);

  test('lists every thread once, in code order', () => {
    const expectedCodes = Array.from({ length: 500 }, (_, index) => String(index));
    expect(listRows(report).map(([, code]) => code)).toEqual(expectedCodes);
  });

  test('has the column labels, date, note and page number on every page', () => {
    expect(pages).toHaveLength(16);
    pages.forEach((page, index) => {
      expect(listTexts(page, 'th')).toContain('Available');
      expect(listTexts(page, 'p')).toEqual(
        expect.arrayContaining(['March 14, 2026', APPROXIMATION_NOTE, `Page ${index + 1} of 16`]),
      );
    });
  });

  test('puts fewer rows on a page when names wrap', () => {
    const [wrappedPage] = findPages(parseLargeReport({ name: 'hand dyed '.repeat(10) }));
    expect(listRows(wrappedPage).length).toBeLessThan(listRows(pages[0]).length / 3);
  });
});
