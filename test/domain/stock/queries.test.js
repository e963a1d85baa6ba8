import { filterThreads, NO_FILTERS } from '../../../src/domain/stock/filters';
import { listBrandGroups, listFamilyGroups } from '../../../src/domain/stock/groups';
import { findNearestOwned, findNearestToBuy } from '../../../src/domain/stock/matching';
import { listThreads } from '../../../src/domain/stock/order';
import { searchThreads } from '../../../src/domain/stock/search';
import { formatThreadLabel } from '../../../src/domain/threadKey';
import { Workspace } from '../../support/workspace';

let workspace;

beforeEach(() => {
  workspace = new Workspace();
  workspace.addThread({ brand: 'DMC', code: '310', name: 'Black', hex: '#000000' });
  workspace.addThread({ brand: 'DMC', code: '321', name: 'Red', hex: '#C72B3B', ownedSkeins: 0.5 });
  workspace.addThread({ brand: 'DMC', code: 'Blanc', hex: '#FCFBF8' });
  workspace.addThread({ brand: 'Acme', code: '1310', name: 'Dark Cocoa', hex: '#331100' });
  workspace.addThread({ brand: 'Dye Works', code: 'Ruby', hex: '#C00020', ownedSkeins: 0 });
});

const listStock = (order = 'code') => listThreads(workspace.records.threads, order);
const searchStock = (query) => searchThreads(workspace.records, listStock(), query);
const listLabels = (threads) => threads.map(formatThreadLabel);

describe('text search', () => {
  test.each([
    ['part of a brand in any case', 'cM', ['Acme 1310']],
    ['part of a code in any case', 'UB', ['Dye Works Ruby']],
    ['a name', 'cocoa', ['Acme 1310']],
    ['a brand and a code', 'dmc 310', ['DMC 310']],
    ['a brand and a code without a space', 'DMC310', ['DMC 310']],
    ['any of several codes', '321, blanc,', ['DMC 321', 'DMC Blanc']],
    ['words in any order', ' 310   dmc ', ['DMC 310']],
    ['an exact code before a partial one', '310', ['DMC 310', 'Acme 1310']],
    ['another spelling of a code', 'dmc white', ['DMC Blanc']],
    ['pattern characters literally', '3.*', []],
  ])('matches %s', (_, query, expectedLabels) => {
    expect(listLabels(searchStock(query).threads)).toEqual(expectedLabels);
  });

  test('returns every thread for a blank query', () => {
    expect(searchStock('  ')).toEqual({ threads: listStock() });
  });

  test('offers the reference color of a DMC code that is not in stock', () => {
    expect(searchStock('797')).toMatchObject({
      threads: [],
      missingThread: { identity: { brand: 'DMC', code: '797' }, reference: { name: 'Royal Blue' } },
    });
  });

  test('offers a missing code under the stored brand that the query names', () => {
    const { identity } = searchStock('dye works Sea Foam').missingThread;
    expect(identity).toMatchObject({ brand: 'Dye Works', code: 'Sea Foam' });
  });

  test('does not report a code as missing when another brand has it', () => {
    expect(searchStock('1310').missingThread).toBeUndefined();
  });

  test('does not report a thread as missing when a filter hides it', () => {
    expect(searchThreads(workspace.records, [], 'dmc 310').missingThread).toBeUndefined();
  });
});

describe('color search', () => {
  test('reads "#310" as a color', () => {
    const { targetHex, threads } = searchStock('#310');
    expect([targetHex, threads[0].code]).toEqual(['#331100', '1310']);
  });

  test.each(['#C00020', 'c00020'])('sorts every row by distance from %s, owned or not', (query) => {
    const codes = searchStock(query).threads.map((thread) => thread.code);
    expect(codes).toEqual(['Ruby', '321', '1310', '310', 'Blanc']);
  });

  test('reads six digits as a code when a thread has that code', () => {
    workspace.addThread({ code: '123456' });
    expect(listLabels(searchStock('123456').threads)).toEqual(['Acme 123456']);
  });
});

describe('order', () => {
  test('codes sort naturally', () => {
    workspace = new Workspace();
    for (const code of ['B5200', '3713', '30', '4', '310', '3']) workspace.addThread({ code });
    expect(listStock().map(({ code }) => code)).toEqual(['3', '4', '30', '310', '3713', 'B5200']);
  });

  test('recently added threads come first', () => {
    expect(listStock('recent').map(({ code }) => code)).toEqual([
      'Ruby',
      '1310',
      'Blanc',
      '321',
      '310',
    ]);
  });

  test('colors sort by family, then from light to dark', () => {
    expect(listStock('color').map(({ code }) => code)).toEqual([
      '321',
      'Ruby',
      '1310',
      'Blanc',
      '310',
    ]);
  });
});

describe('filters', () => {
  test.each([
    ['any chosen brand', { brandKeys: ['acme', 'dye works'] }, ['Acme 1310', 'Dye Works Ruby']],
    ['a color family', { families: ['red'] }, ['DMC 321', 'Dye Works Ruby']],
    ['few available skeins', { isLowOnly: true }, ['DMC 310', 'DMC 321', 'Dye Works Ruby']],
    ['a reservation', { isReservedOnly: true }, ['DMC 310']],
    ['all conditions together', { brandKeys: ['dmc'], families: ['red'] }, ['DMC 321']],
  ])('select by %s', (_, filters, expectedLabels) => {
    workspace.addRequirement({ brand: 'DMC', code: '310', reservedSkeins: 2 });
    const threads = filterThreads(workspace.records, listStock(), { ...NO_FILTERS, ...filters });
    expect(listLabels(threads)).toEqual(expectedLabels);
  });
});

describe('groups', () => {
  test('brands group regardless of case, the largest first', () => {
    workspace.addThread({ brand: 'ACME', code: '2000' });
    const groups = listBrandGroups(workspace.records.threads);
    expect(groups.map(({ brand, threads }) => `${brand}: ${threads.length}`)).toEqual([
      'DMC: 3',
      'Acme: 2',
      'Dye Works: 1',
    ]);
  });

  test('every thread is in one color family', () => {
    const counts = listFamilyGroups(workspace.records.threads).map((group) => [
      group.family,
      group.threads.length,
    ]);
    expect(Object.fromEntries(counts)).toEqual({ red: 2, brown: 1, neutral: 2 });
  });
});

describe('matching', () => {
  const listMatchLabels = (matches) => listLabels(matches.map((match) => match.item));

  test('nearest owned leaves out threads with no skeins', () => {
    const matches = findNearestOwned(workspace.records.threads, '#C00020', { limit: 2 });
    expect(listMatchLabels(matches)).toEqual(['DMC 321', 'Acme 1310']);
  });

  test('nearest owned leaves out the target thread, but not another of the same color', () => {
    workspace.addThread({ code: 'Jet', hex: '#000000' });
    const options = { limit: 1, isEligible: (thread) => thread.key !== 'dmc|310' };
    const matches = findNearestOwned(workspace.records.threads, '#000000', options);
    expect(listMatchLabels(matches)).toEqual(['Acme Jet']);
  });

  test('nearest owned reflects a thread added after an earlier query', () => {
    findNearestOwned(workspace.records.threads, '#0000FF', { limit: 1 });
    workspace.addThread({ code: 'Blue', hex: '#0000FF' });
    const matches = findNearestOwned(workspace.records.threads, '#0000FF', { limit: 1 });
    expect(listMatchLabels(matches)).toEqual(['Acme Blue']);
  });

  test('nearest to buy leaves out owned DMC colors', () => {
    const labels = listMatchLabels(findNearestToBuy(workspace.records, '#000000', 5));
    expect(labels).toHaveLength(5);
    expect(labels).not.toContain('DMC 310');
  });

  test('nearest to buy includes a DMC color that has run out', () => {
    workspace.addThread({ brand: 'DMC', code: 'B5200', hex: '#FFFFFF', ownedSkeins: 0 });
    expect(listMatchLabels(findNearestToBuy(workspace.records, '#FFFFFF', 1))).toEqual([
      'DMC B5200',
    ]);
  });
});
