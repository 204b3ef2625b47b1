import Notice from '../../ui/Notice'
import Page from '../../ui/Page'
import Strip from '../../ui/Strip'

/** A notice in place of the whole app. There is no Unlock screen behind it, so it names the way out. */
const DeadEnd = ({ children, ...notice }) => (
	<Page kind="alone" centered>
		<Notice {...notice}>
			{children}
			<Strip
				tone="soft"
				message="If you need your blocked apps meanwhile, turn off this app’s Screen Time access in Settings."
			/>
		</Notice>
	</Page>
)

export default DeadEnd
