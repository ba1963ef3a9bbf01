module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{services,screens,components,dev}/**/*.test.ts'],
  testTimeout: 60_000,
  transform: { '\\.m?[jt]s$': '<rootDir>/test/esbuildTransformer.js' },
  // These packages ship only ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(uuid|d3-geo|d3-array|internmap|@exodus|@ham2k)/)'],
};
