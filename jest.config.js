const node = {
  displayName: 'node',
  roots: ['<rootDir>/protocol', '<rootDir>/switch', '<rootDir>/app/src', '<rootDir>/app/config'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/src/$1' },
  transform: {
    '\\.ts$': ['babel-jest', {
      configFile: false,
      babelrc: false,
      presets: ['@babel/preset-typescript'],
      plugins: ['@babel/plugin-transform-modules-commonjs'],
    }],
  },
};

module.exports = { projects: [node], testTimeout: 30_000 };
