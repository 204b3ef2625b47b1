import { prompt } from '../phone/permissions'
import { call } from '../phone/process'
import { state } from '../phone/state'

export const requestCamera = () => call(() => prompt('camera'))

export const isCameraOff = () => state.disk.permissions.camera === 'denied'
