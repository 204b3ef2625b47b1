import { post } from '../phone/notifications'
import { prompt } from '../phone/permissions'
import { call } from '../phone/process'

export const requestNotifications = () => call(async () => (await prompt('notifications')) === 'granted')

export const notify = (notice) => call(() => post(notice, 'app'))
