import { expect, test } from 'vitest';
import { namesakes } from './namesakes';

const seats = ['Sam', 'Mike Smith', 'Mike Torres', 'José', "D'Arcy", '李', '🙂'].map((name) => ({ name }));

test.each([
  [' sam ', ['Sam']],
  ['Sam Snead', ['Sam']],
  ['Samantha', []],
  ['MIKE', ['Mike Smith', 'Mike Torres']],
  ['Mike T.', ['Mike Torres']],
  ['Mike Jones', []],
  ['jose', ['José']],
  ['D’arcy', ["D'Arcy"]],
  ['李', ['李']],
  ['', []],
])('"%s" may be %j', (typed, names) => {
  expect(namesakes(seats, typed).map(({ name }) => name)).toEqual(names);
});
