export { countSelections, presentPicker, requestAuthorization } from '../phone/screenTime'
