import Page from '../../ui/Page'

const Home = () => <Page kind="tab" title="Home" />

export default Home
