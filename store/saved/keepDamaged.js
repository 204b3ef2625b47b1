import { sha256 } from '../../device/crypto'
import storage from '../../device/storage'

/** Sets damaged text aside before its key is written again. Named by content, so no copy replaces another. */
export const keepDamaged = (key, text) => storage.setItem(`damaged:${key}:${sha256(text).slice(0, 8)}`, text)
