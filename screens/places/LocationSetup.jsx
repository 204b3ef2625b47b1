import PlaceEditor from './PlaceEditor'

/** The Location method's set-up, for a new block or a change of method. Other props go to the editor. */
const LocationSetup = ({ form, ...rest }) => <PlaceEditor apps={form} {...rest} />

export default LocationSetup
