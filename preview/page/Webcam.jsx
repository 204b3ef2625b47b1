import { useEffect, useEffectEvent, useRef } from 'react'

import { readCode } from './rasterise'

const FRAME_MS = 150

/** Scans with the computer's own camera. */
const Webcam = ({ onCode, onError }) => {
	const video = useRef(null)
	const fail = useEffectEvent((error) => onError(error))
	const scan = useEffectEvent(() => {
		const { videoWidth, videoHeight } = video.current
		const text = videoWidth > 0 && readCode(video.current, videoWidth, videoHeight)
		if (text) {
			onCode(text)
		}
	})

	useEffect(() => {
		let isOpen = true
		const opening = navigator.mediaDevices.getUserMedia({ video: true }).then(
			(stream) => {
				if (isOpen) {
					video.current.srcObject = stream
				}
				return stream.getTracks()
			},
			(error) => {
				if (isOpen) {
					fail(error)
				}
				return []
			},
		)
		const timer = setInterval(() => scan(), FRAME_MS)
		return () => {
			isOpen = false
			clearInterval(timer)
			opening.then((tracks) => tracks.forEach((track) => track.stop()))
		}
	}, [])

	return <video ref={video} className="webcam" autoPlay muted playsInline aria-hidden />
}

export default Webcam
