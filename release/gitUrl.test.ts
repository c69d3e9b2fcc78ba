import { test } from 'vitest';
import { expectDemoToRun, install } from './installing';
import { CHECKOUT } from './shell';

test('a git URL installs and runs the demo', async () => {
  await expectDemoToRun(await install(`git+file://${CHECKOUT}`));
});
