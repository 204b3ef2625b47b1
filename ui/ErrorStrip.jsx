import { useNavigation } from '@react-navigation/native'

import { Route } from '../routes'

import Strip from './Strip'

/**
 * Shows the error of `useAction`, or nothing without one. A refusal caused by a blocking block offers Unlock.
 *
 * @param {string} [props.purpose] Passed to the Unlock screen.
 * @param {Function} [props.onUnlock] Called on leaving for Unlock, to clear the refusal or close a dialog.
 */
const ErrorStrip = ({ error, purpose, onUnlock, action, ...rest }) => {
	const navigation = useNavigation()
	if (!error) return null

	const unlock = () => {
		onUnlock?.()
		navigation.navigate(Route.UNLOCK, { blockId: error.blockId, purpose })
	}

	return (
		<Strip
			tone="danger"
			message={error.message}
			action={error.blockId && !action ? { title: 'Unlock', icon: 'lock-open', onPress: unlock } : action}
			{...rest}
		/>
	)
}

export default ErrorStrip
