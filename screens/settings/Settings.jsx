import Page from '../../ui/Page'

const Settings = () => <Page kind="tab" title="Settings" />

export default Settings
