const resolveForReanimated = require('react-native-reanimated/jest/resolver')

const { twinOf } = require('../preview/twinOf')

module.exports = (request, options) => resolveForReanimated(twinOf(request, options.basedir) ?? request, options)
