import { NavigationContainer } from '@react-navigation/native'
import { fireEvent, render, screen } from '@testing-library/react-native'

import { coveredTap } from '../helpers/lastTap'
import { THEMES } from '../theme/themes'

import Button from './basics/Button'
import Chip from './basics/Chip'
import TextLink from './basics/TextLink'
import ConfirmDialog from './ConfirmDialog'
import OptionCard from './OptionCard'
import Row from './Row'
import Segments from './Segments'
import SwitchRow from './SwitchRow'

const control = () => screen.getByLabelText('Go')

describe('two taps that both reach a control, as on iOS before the cover is drawn', () => {
	const tapAt = (pageX) => fireEvent.press(control(), { nativeEvent: { pageX, pageY: 500 } })

	beforeEach(() => jest.useFakeTimers())
	afterEach(() => {
		jest.runAllTimers()
		jest.useRealTimers()
	})

	test.each([
		['a button', 150, 110, 1, Button],
		['a link', 150, 110, 1, TextLink],
		['a row', 150, 110, 1, Row],
		['a button', 450, 110, 2, Button],
		['a button', 150, 200, 2, Button],
		['a chip', 150, 110, 2, Chip],
	])('on %s, %i ms apart, at 100 and %i, act %i times', async (_, gap, secondX, times, Control) => {
		const onPress = jest.fn()
		await render(<Control title="Go" label="Go" onPress={onPress} />)
		await tapAt(100)
		jest.advanceTimersByTime(gap)
		await tapAt(secondX)
		expect(onPress).toHaveBeenCalledTimes(times)
	})

	test('both count if they have no spot, as from a keyboard', async () => {
		const onPress = jest.fn()
		await render(<Button title="Go" onPress={onPress} />)
		await fireEvent.press(control())
		await fireEvent.press(control())
		expect(onPress).toHaveBeenCalledTimes(2)
		expect(coveredTap()).toBeNull()
	})
})

test.each([
	['row', (act) => <Row locked title="Go" caption="Far" onPress={act} />, 'Locked. Far'],
	['switch', (act) => <SwitchRow locked title="Go" value onChange={act} />, 'Locked.'],
	['option', (act) => <OptionCard locked title="Go" checked onPress={act} />, 'Locked.'],
])('a locked %s is dimmed, says so, and can still be pressed', async (_, draw, hint) => {
	const explain = jest.fn()
	await render(draw(explain))
	expect(control()).toHaveProp('accessibilityHint', hint)
	expect(screen.getByText('Go', { includeHiddenElements: true })).toHaveStyle({ color: THEMES.dark.colors.text.soft })
	await fireEvent.press(control())
	expect(explain).toHaveBeenCalledTimes(1)
})

test('segments are radios, of which one is checked', async () => {
	const onChange = jest.fn()
	const options = [
		{ value: 1, title: 'Stay' },
		{ value: 2, title: 'Go' },
	]
	await render(<Segments label="Choice" options={options} value={1} onChange={onChange} />)
	expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Stay')
	await fireEvent.press(screen.getByRole('radio', { name: 'Go' }))
	expect(onChange.mock.calls).toEqual([[2]])
})

test('a dialog’s yes is labelled with its verb, which it must have', async () => {
	await render(<ConfirmDialog visible title="Delete it?" verb="Delete" />, { wrapper: NavigationContainer })
	expect(screen.getByTestId('confirm')).toHaveAccessibleName('Delete')
	await expect(render(<ConfirmDialog title="Delete it?" />, { wrapper: NavigationContainer })).rejects.toThrow(
		'needs a verb',
	)
})
