import Page from '../../ui/Page'

const KeySetup = () => <Page title="Set up the key" />

export default KeySetup
