import { peek } from '../../preview/phone/peek'
import { phone } from '../../preview/phone/phone'
import { Refusal } from '../../rules/Refusal'
import { freshPhone } from '../../testing/freshPhone'
import { HOME, startOnboarded } from '../../testing/storeSteps'
import { requestLocation } from '../../store/access'
import { expected, observed } from './compare'
import { appLooks, isTrusted, newModel, seeFix, wakeUp } from './model/world'

const copy = (value) => JSON.parse(JSON.stringify(value))

/**
 * The real store on the simulated phone, in step with the model. The model learns from the phone only that it woke and
 * that it asked for fixes, never what the app made of either.
 */
export class Trial {
	/** @param {object} tally - Counts of what was reached, added to in place. */
	static async start({ now, zone }, tally = {}) {
		freshPhone({ now, zone })
		const trial = Object.assign(new Trial(), { zone, tally, app: await startOnboarded() })
		await trial.app.dispatch(requestLocation())
		await phone.moveTo(trial.position)
		trial.model = newModel(peek.now(), zone)
		return trial
	}

	position = { ...HOME, accuracy: 10 }
	inFront = true
	faults = {}
	/** Every key that was ever made, to be tried on the wrong block or after it was replaced. */
	keys = ['04FFEEDDCCBB80']
	checkedSessions = ''
	checks = 0
	log = []

	count(name) {
		this.tally[name] = (this.tally[name] ?? 0) + 1
	}

	/** Does something to the phone and tells the models what the phone noticed. `readings` come before the true fix. */
	async watch(action, { readings = [], models = [this.model] } = {}) {
		const before = peek.counts()
		await action()
		const after = peek.counts()
		const fix = after.fixes > before.fixes && [...readings, this.position].find(isTrusted)
		for (const model of models) {
			if (after.wakeUps > before.wakeUps) {
				wakeUp(model, peek.now(), this.zone)
			}
			if (fix && model.location !== 'approximate') {
				seeFix(model, fix)
			}
			if (this.inFront) {
				appLooks(model)
			}
		}
	}

	async happen(action, readings) {
		await this.watch(action, { readings })
		await this.check()
	}

	leave(how) {
		this.inFront = false
		this.model.proof = null
		return this.happen(how)
	}

	async open(models = [this.model]) {
		this.inFront = true
		await this.watch(phone.openApp, { models })
		await this.check(models)
	}

	/** One of the models must be true of the app, and it is kept. History is read whenever it should have changed. */
	async check(models = [this.model]) {
		this.checks += 1
		const sessions = JSON.stringify(models.map((model) => model.sessions))
		const history = this.inFront && !this.faults.storageReads && sessions !== this.checkedSessions
		const depth = { app: this.inFront, history }
		const seen = await observed(this.app, depth)
		this.model = models.find((model) => JSON.stringify(expected(model, depth)) === JSON.stringify(seen))
		if (!this.model) {
			expect(seen).toStrictEqual(expected(models[0], depth))
		}
		this.checkedSessions = history ? sessions : this.checkedSessions
	}

	/**
	 * Has the user do something in the app, and gives its result if it went through.
	 *
	 * @param {function} act - The same act in the model's terms: `(model) => ({ refuse, free, apply })`.
	 * @param {object} [mishap] - `{ kill: [nth, when] }`, or `{ fault }` to make the plan's write fail.
	 */
	async attempt(thunk, act, { kill, fault } = {}) {
		const undone = kill && copy(this.model)
		const { refuse, free, apply } = act(this.model)
		const grounds = Object.keys(refuse).filter((name) => refuse[name])
		await (kill ? phone.killAtWrite(...kill) : fault && phone.setFault(fault, true))
		const { result, error } = await this.app.dispatch(thunk).then(
			(value) => ({ result: value ?? true }),
			(reason) => ({ error: reason }),
		)
		await (kill ? phone.killAtWrite(null) : fault && phone.setFault(fault, null))
		this.log.push(`  -> ${error?.message ?? 'done'}`)
		if (!error && grounds.length === 0) {
			apply?.()
		}
		if (!peek.isAppOpen()) {
			this.count(`killed ${kill[1]} a write`)
			// Where the two look alike, the likelier goes first.
			const models = String(kill) === '1,before' ? [undone, this.model] : [this.model, undone]
			models.forEach((model) => (model.proof = null))
			return this.open(models)
		}
		if (error instanceof Refusal ? grounds.length === 0 && !free : error && !fault) {
			throw error
		}
		if (!error && grounds.length > 0) {
			throw new Error(`This should have been refused: ${grounds}`)
		}
		if (grounds.length === 1) {
			this.count(`refused ${grounds}`)
		}
		await this.check()
		return result
	}

	/** Mends the phone, restarts the app and reads all of history from storage. */
	async finish() {
		for (const name of Object.keys(this.faults)) {
			await phone.setFault(name, null)
		}
		this.faults = {}
		this.checkedSessions = ''
		await this.leave(phone.quitApp)
		await this.open()
		this.model.sessions.forEach(({ endedAt, endReason }) => endedAt && this.count(`ended ${endReason}`))
	}
}
