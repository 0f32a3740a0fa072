import { getInitials } from './monogram';

test.each([
  ['Gridwise', 'G'],
  ['alpenglow ventures fund', 'AV'],
  ['Łódź & Partner', 'ŁP'],
  ['🚀 Launch', 'L'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
