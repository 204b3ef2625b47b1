import { useEffect, useState } from 'react'

import { requestCamera } from '../../../device/camera'

/** Gives `granted`, `denied`, or null until iOS answers. It asks at each return, since Settings may have changed it. */
export const useCameraAccess = (inView, onError) => {
	const [access, setAccess] = useState(null)
	useEffect(() => {
		if (!inView) return
		let wanted = true
		requestCamera().then((answer) => wanted && setAccess(answer), onError)
		return () => {
			wanted = false
			setAccess(null)
		}
	}, [inView, onError])
	return access
}
