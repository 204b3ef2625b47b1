import { createRequire } from 'node:module'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { transformAsync } from '@babel/core'
import { defineConfig } from 'vite'

const { twinOf } = createRequire(import.meta.url)('./twinOf.js')

const root = path.dirname(fileURLToPath(import.meta.url))
const extensions = ['.web.jsx', '.web.js', '.web.tsx', '.web.ts', '.mjs', '.js', '.jsx', '.ts', '.tsx', '.json']
// Some React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' }

const deviceTwins = {
	name: 'device-twins',
	enforce: 'pre',
	resolveId(request, importer) {
		const twin = importer && twinOf(request, path.resolve(path.dirname(importer)))
		return twin ? this.resolve(twin, importer) : null
	},
}

/** Reanimated learns what an animation depends on from this Babel plugin; without it nothing moves. */
const worklets = {
	name: 'worklets',
	enforce: 'pre',
	transform: {
		filter: {
			id: { include: /\.jsx?$/, exclude: /node_modules\/(?!sonner-native\/)/ },
			code: /react-native-(reanimated|worklets|gesture-handler)/,
		},
		async handler(source, filename) {
			const { code, map } = await transformAsync(source, {
				filename,
				configFile: false,
				sourceMaps: true,
				parserOpts: { plugins: ['jsx'] },
				plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
			})
			return { code, map }
		},
	},
}

export default defineConfig(({ mode }) => {
	const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' }
	return {
		root,
		base: './',
		define,
		plugins: [deviceTwins, worklets],
		resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
		server: { host: '127.0.0.1' },
		optimizeDeps: {
			// The scan finds every other library before the page loads; a late find would reload it.
			include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
			rolldownOptions: { moduleTypes, plugins: [worklets], resolve: { extensions }, transform: { define } },
		},
		build: {
			outDir: path.join(root, '..', 'dist', 'preview'),
			emptyOutDir: true,
			chunkSizeWarningLimit: 4000,
			rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
		},
	}
})
