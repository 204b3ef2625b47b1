export { saveToPhotos, shareFile } from '../phone/files'
