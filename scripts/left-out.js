const path = require('node:path')

const inLibrary = (file, ...parts) => file.includes(path.join('node_modules', ...parts, path.sep))

/** Reanimated's ready-made layout animations that nothing here uses. Each carries its code twice, once as text. */
const UNUSED_PRESETS = {
	defaultAnimations: ['Bounce', 'Flip', 'Lightspeed', 'Pinwheel', 'Roll', 'Rotate', 'Slide', 'Stretch', 'Zoom'],
	defaultTransitions: ['Curved', 'EntryExit', 'Fading', 'Jumping', 'Sequenced'].map((name) => `${name}Transition`),
}

/** Whether the iOS bundle gets an empty module for this import. Metro cannot leave out unused exports by itself. */
const isLeftOut = (name, importer) =>
	// The QR library imports a whole CSS parser to draw SVG logos, and a key has no logo.
	(name === 'react-native-svg/css' && inLibrary(importer, 'react-native-qrcode-svg')) ||
	Object.entries(UNUSED_PRESETS).some(
		([folder, presets]) =>
			inLibrary(importer, 'react-native-reanimated', 'src', 'layoutReanimation', folder) &&
			presets.includes(path.basename(name)),
	)

const NO_STREAMS = path.join(__dirname, '..', 'device', 'parts', 'noStreams.js')

/** What Metro resolves an import to in place of the real module, or null. */
const replacementFor = (name, importer) => {
	if (name === 'readable-stream' && importer.endsWith(path.join('react-native-quick-crypto', 'src', 'hash.ts'))) {
		return { type: 'sourceFile', filePath: NO_STREAMS }
	}
	return isLeftOut(name, importer) ? { type: 'empty' } : null
}

const { defaultAnimations, defaultTransitions } = UNUSED_PRESETS
const PRESET_NAME = new RegExp(`\\b((${defaultAnimations.join('|')})(In|Out)|${defaultTransitions.join('|')})`, 'i')

/** The left-out preset that a file outside Reanimated names, if any. It would be undefined on a phone. */
const presetUsedBy = (file, text) =>
	!inLibrary(file, 'react-native-reanimated') && text.includes('react-native-reanimated') && PRESET_NAME.exec(text)?.[0]

module.exports = { presetUsedBy, replacementFor }
