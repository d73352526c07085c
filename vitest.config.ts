import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration as Project } from 'vitest/config';
import { workers } from './test/support/workers.ts';

function project(test: Project['test']): Project {
  return {
    resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
    test: {
      // Far from India, so that any use of the machine's own zone shows.
      env: { TZ: 'America/Los_Angeles' },
      testTimeout: 60_000,
      hookTimeout: 60_000,
      expect: { requireAssertions: true, poll: { timeout: 10_000 } },
      ...test,
    },
  };
}

export default defineConfig({
  test: {
    maxWorkers: workers,
    projects: [
      project({
        name: 'source',
        include: ['{domain,server,mobile,dev,test}/**/*.test.ts'],
        exclude: ['**/node_modules/**', 'test/{native,faults}/**'],
      }),
      project({
        name: 'faults',
        include: ['test/faults/*.test.ts'],
        globalSetup: 'test/faults/support/build.ts',
      }),
    ],
  },
});
