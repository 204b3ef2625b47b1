const config = require('../playwright.config')

module.exports = { ...config, testMatch: 'tour/pictures.js' }
