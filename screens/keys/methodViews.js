import { locationView } from '../places/locationView'
import { nfcView } from './nfc/nfcView'
import { qrView } from './qr/qrView'

/**
 * All that differs between unlock methods on screen, in the order that the editor offers them.
 *
 * - `title`, `icon`, `summary` and `isAvailable()` make the option card.
 * - `keyLine`, and optionally `statusOf(block, phone)` and `blockNowWarning(block)`, are for Home.
 * - `getSetup()` and `getUnlock()` give whole pages. They are functions so that Home does not load their libraries.
 *
 * A Setup takes `form`, `saved` (the block, if it already has this method), `replace` (a new key is wanted),
 * `onReplace()`, `onSave(evidence)`, and the save's `busy` and `error`.
 *
 * An Unlock takes `block`, `title`, `onScan(scan)`, which rejects unless the key is right, and a `footer` that it shows
 * in every state.
 */
export const METHOD_VIEWS = { NFC: nfcView, QR: qrView, LOCATION: locationView }
