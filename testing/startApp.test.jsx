import { screen } from '@testing-library/react-native'
import { useEffect, useState } from 'react'
import { Pressable, Text } from 'react-native'

import { requestCamera } from '../device/camera'
import CodeCamera from '../device/CodeCamera'
import { presentPicker, requestAuthorization } from '../device/screenTime'
import storage from '../device/storage'
import TimeField from '../device/TimeField'
import { selectionOf } from '../preview/phone/selection'

import { phone, pickApps, press, startApp, type } from './startApp'

const Probe = () => {
	const [seen, setSeen] = useState('nothing')
	const [canScan, setCanScan] = useState(false)
	useEffect(() => {
		requestAuthorization()
		requestCamera().then(() => setCanScan(true))
		return () => {
			storage.setItem('unmounted', 'yes')
		}
	}, [])
	return (
		<>
			<Text testID="seen">{seen}</Text>
			<Pressable role="button" aria-label="Choose apps" onPress={() => presentPicker(null).then(setSeen)} />
			<TimeField label="Start" minutes={0} onChange={setSeen} />
			{canScan && <CodeCamera onCode={setSeen} onGone={() => {}} onError={() => setSeen('error')} />}
		</>
	)
}

const expectSeen = (text) => expect(screen.getByTestId('seen')).toHaveTextContent(text)

test('the picker, a time field and the camera reach the screen', async () => {
	await startApp(Probe)
	await pickApps('Clips', 'News')
	expectSeen(selectionOf(['Clips', 'News']))
	await type('Start', '22:00')
	expectSeen('1320')
	await phone.showCode('a code')
	expectSeen('a code')
})

test('quitting gives clean-ups no chance to save, and opening starts cold', async () => {
	await startApp(Probe)
	await phone.showCode('a code')
	await phone.quitApp()
	await phone.openApp()
	expectSeen('nothing')
	expect((await phone.dump()).asyncStorage).toEqual({})
})

test('the real app starts', async () => {
	await startApp()
	await press('Continue')
	expect((await phone.dump()).permissions.screenTime).toBe('granted')
})
