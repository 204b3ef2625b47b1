import { useEffect, useLayoutEffect, useRef } from 'react'

import { startCamera } from './phone/camera'

/** Keeps the simulated camera open while a CodeCamera is active. */
export const useScanner = (props) => {
	const latest = useRef(props)
	useLayoutEffect(() => {
		latest.current = props
	})
	useEffect(() => {
		if (props.active) {
			return startCamera({
				onCode: (text) => latest.current.onCode(text),
				onError: (error) => latest.current.onError(error),
				isTorchOn: () => Boolean(latest.current.torch),
			})
		}
	}, [props.active])
}
