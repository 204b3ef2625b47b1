import Page from '../../ui/Page'

const Unlock = () => <Page title="Unlock" />

export default Unlock
