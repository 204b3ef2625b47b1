import { fireEvent, render, screen } from '@testing-library/react-native'
import { Button } from 'react-native'

import DateField from './DateField'
import RangeSlider from './RangeSlider'
import TimeField from './TimeField'

const field = ({ onPress }) => <Button title="Open" onPress={onPress} />

/** Opens the wheel, turns it by some minutes, and leaves by a button. Gives the native view's first props. */
const turn = async (minutes, button) => {
	await fireEvent.press(screen.getByText('Open'))
	const wheel = screen.getByLabelText('Start')
	const { props } = wheel
	await fireEvent(wheel, 'change', { nativeEvent: { timestamp: props.date + minutes * 60000 } })
	await fireEvent.press(screen.getByText(button))
	return props
}

beforeEach(() => jest.useFakeTimers())

test.each([
	[0, 150],
	[150, 1439],
	[1439, 0],
])('the time wheel goes from minute %i to %i, in UTC', async (from, to) => {
	const onChange = jest.fn()
	await render(<TimeField label="Start" minutes={from} onChange={onChange} renderField={field} />)
	const { date, timeZoneName } = await turn(to - from, 'Confirm')

	expect([timeZoneName, (date / 60000) % 1440]).toEqual(['UTC', from])
	expect(date).toBeGreaterThan(0)
	expect(onChange.mock.calls).toEqual([[to]])
})

test.each([
	['Confirm', [[20827]]],
	['Cancel', []],
])('the date wheel, left by %s, gives %j', async (button, calls) => {
	const onChange = jest.fn()
	await render(<DateField label="Start" day={20824} onChange={onChange} renderField={field} />)
	await turn(3 * 1440, button)

	expect(onChange.mock.calls).toEqual(calls)
})

test.each([
	[150, 'increment', 160],
	[150, 'decrement', 140],
	[1000, 'increment', 1000],
	[50, 'decrement', 50],
])('VoiceOver takes the slider from %i by %s to %i', async (value, actionName, expected) => {
	const onChange = jest.fn()
	await render(
		<RangeSlider
			label="Radius"
			value={value}
			valueText={`${value} m`}
			min={50}
			max={1000}
			step={10}
			onChange={onChange}
		/>,
	)
	const slider = screen.getByRole('adjustable', { name: 'Radius', value: { text: `${value} m` } })
	await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } })

	expect(onChange.mock.calls).toEqual([[expected]])
})
