/* global __dirname */
const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const support = (file) => path.join(__dirname, 'support', file);

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    configFile: path.join(rootDir, 'mobile/babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
  };
  const libraries = { ...babel, caller: { ...babel.caller, supportsReactCompiler: false } };
  return {
    ...preset,
    rootDir,
    roots: [__dirname],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      '/mobile/(?!node_modules/).*\\.tsx?$': ['babel-jest', babel],
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', libraries],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', '.pnpm|@shopify/flash-list|'),
    ),
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)': '<rootDir>/mobile/$1' },
    setupFiles: [support('keep-fetch.cjs'), ...preset.setupFiles, support('native-modules.tsx')],
    setupFilesAfterEnv: [support('strict-console.ts'), support('stop-timers.ts')],
  };
}

module.exports = {
  rootDir,
  projects: [project('ios'), project('android')],
  globalSetup: support('start-server.cjs'),
  globalTeardown: support('stop-server.cjs'),
  testTimeout: 120_000,
};
