import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SOUNDS } from '@shared/sounds';
import { TEST_LOGINS } from '../../dev/logins';
import { PROJECT_ID } from '../../dev/ports';
import { fromRoot } from '../../dev/stack/paths';
import { exportApp } from '../../dev/web/exportApp';

const OUTPUT = fromRoot('dist/bundles');
const read = (...path) => readFileSync(join(OUTPUT, ...path), 'utf8');

beforeAll(() => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  return exportApp(fromRoot(), [
    ...platforms,
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    OUTPUT,
  ]);
}, 600_000);

test.each(['ios', 'android'])('the %s bundle holds the whole app and no tooling', (platform) => {
  const folder = `_expo/static/js/${platform}`;
  const script = readdirSync(join(OUTPUT, folder)).find((name) => name.endsWith('.js'));
  const { sources } = JSON.parse(read(folder, `${script}.map`));
  const own = sources.filter((source) => !source.includes('node_modules'));

  expect(own).toEqual(
    expect.arrayContaining([
      '/client/index.ts',
      '/client/services/adapters/firebase/inboxPush.ts',
      '/modules/store-billing/index.ts',
    ]),
  );
  expect(own.filter((source) => /^\/(dev|test|bench|server)\//.test(source))).toEqual([]);

  const code = read(folder, script);
  const traces = [
    PROJECT_ID,
    'x-dev-',
    ...TEST_LOGINS.flatMap(({ email, password }) => [email, password]),
  ];
  expect(traces.filter((trace) => code.includes(trace))).toEqual([]);

  const { assets } = JSON.parse(read('metadata.json')).fileMetadata[platform];
  expect(assets.filter(({ ext }) => ext === 'wav')).toHaveLength(SOUNDS.length + 1);
});
