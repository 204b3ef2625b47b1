// The package's index brings every cipher and Web Crypto into the bundle, and loads them all at the first scan.
import { createHash } from 'react-native-quick-crypto/src/hash'
import { randomBytes } from 'react-native-quick-crypto/src/random'

export const sha256 = (text) => createHash('sha256').update(text).digest('hex')

export const randomHex = (bytes) => randomBytes(bytes).toString('hex')
