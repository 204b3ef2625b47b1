import Page from '../../ui/Page'

const Export = () => <Page title="Export" />

export default Export
