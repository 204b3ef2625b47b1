import Page from '../../ui/Page'

const Stats = () => <Page kind="tab" title="Stats" />

export default Stats
