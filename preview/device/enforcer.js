import { readPlanText } from '../phone/appGroup'
import { call, listen } from '../phone/process'

export { wake, writePlan } from '../phone/enforcer'

export const readPlan = () => call(readPlanText)

export const onEnforcerChange = (listener) => listen('enforcer', () => listener())
