import Page from '../../ui/Page'

const ScheduleEditor = () => <Page title="Schedule" />

export default ScheduleEditor
