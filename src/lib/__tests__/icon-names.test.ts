import { iconNameOf } from '../icon-names';

test.each(['pullCord', 'Pull cord', 'PULL_CORD', 'pull-cord'])(
  '"%s" names the pull cord',
  (icon) => {
    expect(iconNameOf({ icon, sourceType: 'pendant' })).toBe('pullCord');
  },
);

test.each([
  [null, 'pendant', 'pendant'],
  ['teapot', 'callStation', 'callButton'],
  ['constructor', 'staffAssist', 'staffAssist'],
])('the icon %p from a %s falls back to %s', (icon, sourceType, fallback) => {
  expect(iconNameOf({ icon, sourceType })).toBe(fallback);
});
