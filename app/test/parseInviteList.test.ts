import {parseInviteList} from 'src/screens/staff/parseInviteList';
import {expect, test} from 'vitest';

const ana = {email: 'ana@shop.test'};
const bo = {email: 'bo@shop.test'};
const anaLima = {...ana, displayName: 'Ana Lima'};
const boChen = {...bo, displayName: 'Bo Chen'};

test.each([
  ['one address', '  Ana@Shop.test ', [ana]],
  ['commas', 'ana@shop.test, bo@shop.test,', [ana, bo]],
  ['semicolons', 'ana@shop.test;bo@shop.test;', [ana, bo]],
  ['spaces', 'ana@shop.test bo@shop.test', [ana, bo]],
  ['lines', 'ana@shop.test\r\n\r\nbo@shop.test\n', [ana, bo]],
  ['a sentence', 'ana@shop.test and bo@shop.test.', [ana, bo]],
  ['bullets', '- ana@shop.test\n2. bo@shop.test', [ana, bo]],
  ['full-width marks', 'ana＠shop.test，bo@shop.test', [ana, bo]],
  ['a link', 'mailto:ana@shop.test', [ana]],
  [
    'repeats',
    'ana@shop.test\nAna Lima <ANA@shop.test>\nana@shop.test',
    [anaLima],
  ],
  [
    'a To line',
    'Ana Lima <ana@shop.test>, Bo Chen <bo@shop.test>',
    [anaLima, boChen],
  ],
  ['an address as its own name', '"ana@shop.test" <ana@shop.test>', [ana]],
  [
    'bare and named together',
    'ana@shop.test, Bo Chen <bo@shop.test>',
    [ana, boChen],
  ],
  ['quoted names', '"Lima, Ana" <ana@shop.test>, bo@shop.test', [anaLima, bo]],
  [
    'Outlook',
    'Lima, Ana <ana@shop.test>; Chen, Bo <bo@shop.test>',
    [anaLima, boChen],
  ],
  [
    'a name, then the address',
    'Ana Lima - ana@shop.test\nBo Chen (bo@shop.test)',
    [anaLima, boChen],
  ],
  [
    'columns under headings',
    'Name\tE-mail\tSite\nAna Lima\tana@shop.test\tLeeds\nBo Chen\tbo@shop.test\tYork',
    [anaLima, boChen],
  ],
  ['two name columns', '17\tAna\tLima\tana@shop.test', [anaLima]],
  [
    'CSV',
    'email,name\nana@shop.test,Ana Lima\n"bo@shop.test","Chen, Bo"',
    [anaLima, boChen],
  ],
  [
    'another script',
    'ليلى حسن <ana@shop.test>، bo@shop.test',
    [{...ana, displayName: 'ليلى حسن'}, bo],
  ],
])('reads %s', (_, pasted, people) => {
  expect(parseInviteList(pasted)).toEqual({people, bad: []});
});

test.each([
  'bo',
  'bo.shop.test',
  'bo@shop',
  'bo chen@shop.test',
  'bo@@shop.test',
  'Bo Chen <bo@shop>',
])('names "%s" as it was typed, and keeps the good address beside it', text => {
  for (const separator of [', ', '\n']) {
    expect(parseInviteList(`ana@shop.test${separator}${text}`)).toEqual({
      people: [ana],
      bad: [{text, message: expect.stringContaining('e-mail address')}],
    });
  }
});
