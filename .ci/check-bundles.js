// Fails if the source map of a production bundle names a file from dev/ or test/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const builds = [
  'server/dist',
  'mobile/dist/web',
  'mobile/dist/phones/_expo/static/js/ios',
  'mobile/dist/phones/_expo/static/js/android',
];

for (const build of builds) {
  const ours = readdirSync(build, { recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(build, file), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules/'));
  const strays = ours.filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source));

  assert(
    ours.some((source) => source.includes('domain/src/')),
    `${build} has no source map to check`,
  );
  assert.deepEqual(strays, [], `${build} holds files that are not part of the product`);
  console.log(`${build}: ${ours.length} source files, none from dev/ or test/`);
}
