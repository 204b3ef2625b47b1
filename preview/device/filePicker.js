export { pickFile } from '../phone/filePicker'
