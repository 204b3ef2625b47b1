import App from '../../App'
import PhoneScreen from '../PhoneScreen'

import Frame from './Frame'
import Panel from './Panel'

const Page = ({ hasPanel }) =>
	hasPanel ? (
		<>
			<Frame>
				<PhoneScreen App={App} />
			</Frame>
			<Panel />
		</>
	) : (
		<main className="screen">
			<PhoneScreen App={App} />
		</main>
	)

export default Page
