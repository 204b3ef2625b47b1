export { canReadTags } from '../phone/nfc'
