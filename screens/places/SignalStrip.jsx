import { WORST_ACCURACY_M } from '../../rules/enforcer/place'
import { useAnnouncement } from '../../ui/announce'
import Strip from '../../ui/Strip'

import { accuracyText } from './distanceText'

const ADVICE = 'Turn Wi-Fi on, and step outside or near a window.'

const SIGNALS = {
	searching: { tone: 'soft', news: 'Finding your position…' },
	silent: { tone: 'warning', news: 'No position yet.', advice: ADVICE },
	stale: { tone: 'warning', news: 'Your last position is too old to use. Looking for a new one.', advice: ADVICE },
	poor: { tone: 'warning', news: 'The signal is too poor.', advice: `It needs ${WORST_ACCURACY_M} m. ${ADVICE}` },
	good: { tone: 'success', news: 'Good signal.' },
}

/** How far the position can be trusted, and what helps. VoiceOver hears a change of signal, not each fix. */
const SignalStrip = ({ signal, fix }) => {
	const { tone, news, advice } = SIGNALS[signal]
	useAnnouncement(news)
	const accuracy = fix && `Accurate to ${accuracyText(fix)}.`
	return <Strip tone={tone} icon="satellite-dish" message={[news, accuracy, advice].filter(Boolean).join(' ')} />
}

export default SignalStrip
