export { clearTempFiles, createTempFile } from '../phone/files'
