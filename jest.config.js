module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{services,screens,components,dev}/**/*.test.ts'],
  // Jest's sandbox makes each access to a global slow, which dominates sample loops.
  sandboxInjectedGlobals: ['Math', 'DataView', 'Float32Array', 'Uint8Array'],
  testTimeout: 60_000,
  transform: { '\\.m?[jt]s$': '<rootDir>/test/esbuildTransformer.js' },
  // These packages ship only ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(uuid|d3-geo|d3-array|internmap|@exodus|@ham2k)/)'],
};
