import { poorAccuracyOf } from '../../rules/places/trail'

import { atLeastText, atMostText } from './distanceText'

// Each gives the props of a `StatusStrip`.

const ADVICE = 'Turn Wi-Fi on, and step outside or near a window.'

const signal = (tone, news, detail) => ({ tone, icon: 'satellite-dish', news, detail })

export const goodSignal = ({ accuracy }) => signal('success', 'Good signal.', `Accurate to ${atLeastText(accuracy)}.`)

export const poorSignal = (accuracy, needed, advice = ADVICE) =>
	signal(
		'warning',
		'The signal is too poor.',
		`Accurate to ${atLeastText(accuracy)}, and it needs ${atMostText(needed)}. ${advice}`,
	)

/** Why a watch, as `useTrail` gives it, has no position to show. */
export const missingSignal = ({ trail, hasWaited, error }, needed) => {
	const accuracy = poorAccuracyOf(trail)
	if (error) return signal('danger', error.message)
	if (accuracy !== null) return poorSignal(accuracy, needed)
	if (trail.length > 1) return signal('soft', 'Your position has not settled yet.', 'Stand still for a moment.')
	return hasWaited ? signal('warning', 'No position yet.', ADVICE) : signal('soft', 'Finding your position…')
}
