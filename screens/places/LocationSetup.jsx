import PlaceEditor from './PlaceEditor'

/** The Location method's set-up, for a new block or a change of method. */
const LocationSetup = ({ form, onSave, busy, error }) => (
	<PlaceEditor apps={form} onSave={onSave} busy={busy} error={error} />
)

export default LocationSetup
