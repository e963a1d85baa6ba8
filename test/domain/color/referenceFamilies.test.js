import { getColorFamily } from '../../../src/domain/color/family';
import { findReferenceColor } from '../../../src/domain/reference/referenceColors';

test.each([
  ['553', 'Violet', 'purple'],
  ['554', 'Violet Light', 'purple'],
  ['353', 'Peach', 'pink'],
  ['3805', 'Cyclamen Pink', 'pink'],
  ['738', 'Tan Very Light', 'brown'],
])('DMC %s, %s, is %s', (code, _, expectedFamily) => {
  expect(getColorFamily(findReferenceColor('DMC', code))).toBe(expectedFamily);
});
