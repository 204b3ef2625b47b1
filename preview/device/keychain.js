export { listSecrets, readSecret, removeSecret, writeSecret } from '../phone/keychain'
