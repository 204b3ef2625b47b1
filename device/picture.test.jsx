import { render } from '@testing-library/react-native'
import { createRef } from 'react'
import { NativeModules } from 'react-native'
import Svg from 'react-native-svg'

import { pictureOf } from './picture'

const toDataURL = jest.fn()
NativeModules.RNSVGSvgViewModule = { toDataURL }

const SIZE = { width: 600, height: 800 }

const mounted = async () => {
	const ref = createRef()
	await render(<Svg ref={ref} {...SIZE} />)
	return ref.current
}

test.each([SIZE, { width: 1200, height: 1600 }])(
	'asked for %j, the canvas is the size of the drawing',
	async (size) => {
		toDataURL.mockImplementation((tag, options, reply) => reply('iVBORw=='))

		expect(await pictureOf(await mounted(), size)).toBe('iVBORw==')
		expect(toDataURL.mock.lastCall[1]).toEqual(SIZE)
	},
)

test('an empty reply is a failure', async () => {
	toDataURL.mockImplementation((tag, options, reply) => reply())

	await expect(pictureOf(await mounted(), SIZE)).rejects.toThrow('could not be drawn')
})
