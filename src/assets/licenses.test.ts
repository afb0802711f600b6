import { dependencies } from '../../package.json';
import licenses from './licenses.json';

test('every dependency is listed; `npm run generate:licenses` adds new ones', () => {
  const listedNames = licenses.packages.map(({ name }) => name);

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});
