import Page from '../../ui/Page'

const BlockEditor = () => <Page title="Block" />

export default BlockEditor
