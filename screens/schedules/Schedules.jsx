import Page from '../../ui/Page'

const Schedules = () => <Page kind="tab" title="Schedules" />

export default Schedules
