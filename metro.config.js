const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

const { replacementFor } = require('./scripts/left-out')

const resolveRequest = (context, name, platform) =>
	replacementFor(name, context.originModulePath) ?? context.resolveRequest(context, name, platform)

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } })
