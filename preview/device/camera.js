import { prompt } from '../phone/permissions'
import { call } from '../phone/process'

export const requestCamera = () => call(() => prompt('camera'))
