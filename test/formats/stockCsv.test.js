import { parse } from 'papaparse';

import { writeStockCsv } from '../../src/formats/stockCsv';
import { createFixtureRecords, createStockRecords } from './backupFixture';

const HEADER_LINE = '\uFEFFbrand,code,name,hex,owned,reserved,available\r\n';

function exportThreadRow(overrides) {
  return parse(writeStockCsv(createStockRecords([overrides])), { header: true }).data[0];
}

test('the file has a BOM, the header and one CRLF line per thread in code order', () => {
  expect(writeStockCsv(createFixtureRecords())).toBe(
    HEADER_LINE +
      'Acme,321,,#C72B3B,0,0,0\r\n' +
      'Atelier Émile,Écru,"Lin, très clair 🧵",#F0EADA,2.5,0.75,1.75\r\n' +
      "A|B,C\\1,'=SUM(A1),#AA3355,9999,0,9999\r\n" +
      'DMC,310,Black,#000000,4,3.5,0.5\r\n' +
      'DMC,B5200,Snow White,#FFFFFF,1.25,0,1.25\r\n',
  );
});

test('an empty stock gives only the header', () => {
  expect(writeStockCsv(createStockRecords([]))).toBe(HEADER_LINE);
});

test('a formula is escaped in every text column', () => {
  const row = exportThreadRow({ brand: '@brand', code: '-1', name: '+A1' });
  expect(row).toMatchObject({ brand: "'@brand", code: "'-1", name: "'+A1" });
});

test('quotes, commas and line breaks stay inside their cell', () => {
  const name = 'Red, "dark"\r\n=1';
  expect(exportThreadRow({ name })).toMatchObject({ name, hex: '#000000' });
});
