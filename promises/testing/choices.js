import fc from 'fast-check'

import { isBlocking } from './model/world'

// A step has a weight, its random inputs and a `run(trial, inputs)`. Inputs name a block, a key or a schedule by a
// number, which is wrapped round whatever exists by then.

export const index = fc.nat(59)
export const pick = (list, number) => list[number % list.length]
export const oneIn = (times) => index.map((number) => number % times === times - 1)

/** A step on one block, two times in three a blocking one. */
export const onBlock = (weight, inputs, run) => ({
	weight,
	inputs: { which: index, anyBlock: oneIn(3), ...inputs },
	run: (trial, given) => {
		const blocking = given.anyBlock ? [] : trial.model.blocks.filter(isBlocking)
		const chosen = pick(blocking.length > 0 ? blocking : trial.model.blocks, given.which)
		return chosen && run(trial, chosen, given)
	},
})
