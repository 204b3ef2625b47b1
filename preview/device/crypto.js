import { sha256 as digest } from '@noble/hashes/sha2'
import { bytesToHex, randomBytes } from '@noble/hashes/utils'

export const sha256 = (text) => bytesToHex(digest(text))

export const randomHex = (bytes) => bytesToHex(randomBytes(bytes))
