import { useState } from 'react'

import { useInView } from '../../../hooks/useInView'
import Notice from '../../../ui/Notice'

import { useCameraAccess } from './useCameraAccess'
import Viewfinder from './Viewfinder'

const Attempt = ({ onError, ...rest }) => {
	const inView = useInView()
	const access = useCameraAccess(inView, onError)
	if (access === 'denied') {
		return (
			<Notice
				icon="camera"
				title="Camera access is off"
				message="Allow it to scan your key. No picture is kept."
				settings
			/>
		)
	}
	return <Viewfinder active={inView && access === 'granted'} onError={onError} {...rest} />
}

/** Fills a page with the camera. `onScan(text)` rejects with code `wrongKey` for a code that is not wanted. */
const CodeScanner = ({ hint, onScan }) => {
	const [error, setError] = useState(null)
	return error ? (
		<Notice
			icon="video-slash"
			title="Scanning stopped"
			message={error.message}
			action={{ title: 'Retry', icon: 'rotate-right', onPress: () => setError(null) }}
		/>
	) : (
		<Attempt hint={hint} onScan={onScan} onError={setError} />
	)
}

export default CodeScanner
