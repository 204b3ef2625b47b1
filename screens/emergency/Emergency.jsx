import Page from '../../ui/Page'

const Emergency = () => <Page title="Emergency unblock" />

export default Emergency
