import { post } from '../phone/notifications'
import { requestPermission } from '../phone/permissions'
import { call } from '../phone/process'

export const requestNotifications = () => requestPermission('notifications')

export const notify = (notice) => call(() => post(notice, 'app'))
