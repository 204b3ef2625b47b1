export { storage as default } from '../phone/storage'
