import published from '../../docs/openapi.json';
import { describeApi } from '../http/openapi';

test('docs/openapi.json is what `npm run openapi` would write', async () => {
  expect(published).toEqual(await describeApi());
});
