import { requestPermission } from '../phone/permissions'

export const requestCamera = () => requestPermission('camera')
