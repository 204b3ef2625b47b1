import Notice from '../../ui/Notice'

/** @param {object} props.gap An entry of `ACCESS_GAPS`. */
const AccessNotice = ({ gap }) => <Notice icon="location-crosshairs" title={gap.title} message={gap.advice} settings />

export default AccessNotice
