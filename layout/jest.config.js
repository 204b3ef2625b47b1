const { testPathIgnorePatterns, ...config } = require('../jest.config')

module.exports = {
	...config,
	rootDir: '..',
	testEnvironment: '<rootDir>/layout/environment.js',
	setupFilesAfterEnv: [...config.setupFilesAfterEnv, '<rootDir>/layout/setup.jsx'],
	testMatch: ['<rootDir>/layout/**/*.test.js?(x)'],
}
