import { uploadSize } from './photo-size';

test.each([
  ['a camera photo shrinks', [4032, 3024], [1663, 1247]],
  ['a small photo never grows', [640, 480], [640, 480]],
  ['a screenshot keeps its width', [1290, 2796], [1290, 2796]],
  ['a scrolling screenshot does too', [1080, 9000], [1080, 9000]],
])('%s', (_, [width, height], expected) => {
  expect(Object.values(uploadSize({ width, height }))).toEqual(expected);
});
