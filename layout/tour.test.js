import { screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { TOUR, walk } from '../e2e/tour/tour'

import { PHONE } from './devices'
import { driver } from './driver'

beforeAll(() => Dimensions.set({ window: { ...PHONE, scale: 3, fontScale: 1 } }))

test.each(TOUR)('%s reaches each of its stops', (_, leg) =>
	walk(leg, driver, () => expect(screen.root).toBeOnTheScreen()),
)
