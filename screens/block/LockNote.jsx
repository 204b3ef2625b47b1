import { hasKeys, isLocked, isOnBreak } from '../../rules/blocks/state'
import Strip from '../../ui/Strip'

const reasonOf = (block) => {
	if (!isLocked(block)) return 'This block asks for its key before changes.'
	return isOnBreak(block) ? 'This block is only on a break.' : 'This block is on.'
}

const LockNote = ({ block }) => (
	<Strip
		icon="lock"
		message={`${reasonOf(block)} You can rename it and add apps. Anything with a lock ${
			hasKeys(block) ? 'needs a scan' : 'waits until you are back'
		}.`}
	/>
)

export default LockNote
