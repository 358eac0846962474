import {initialsOf} from 'src/components/people/initials';
import {expect, test} from 'vitest';

test.each([
  ['ana maria costa', 'AC'],
  ['  Priya  ', 'P'],
  ['E\u0301lodie (Stock)', 'E\u0301S'],
  ['李小龙', '李'],
  ['सीमा राव', 'सीरा'],
  ['عمر خالد', 'ع'],
  ['🎉 Night shift', 'NS'],
  ['🎉', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
