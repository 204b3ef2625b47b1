import Page from '../../ui/Page'

const ReplaceKey = () => <Page title="Re-register key" />

export default ReplaceKey
