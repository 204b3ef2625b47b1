import { useReducedMotion } from 'react-native-reanimated'

import { useInView } from '../hooks/useInView'

/** Whether an endless animation may run: only where it is seen, and not under Reduce Motion. */
export const useLoopsAllowed = () => {
	const inView = useInView()
	const reduced = useReducedMotion()
	return inView && !reduced
}
