export { readTag, stopReading } from '../phone/nfc'
