import { cached, names, parseJson, read, remove, write } from './files'
import { attempt } from './messages'

// The memory, its spare, and spills: earlier memories, kept whole for the entries of their journals.

const LONGEST_JOURNAL = 200
const ENTRIES_KEPT = 20

const parseMemory = cached((text) => {
	const memory = parseJson(text)
	const isSound = Array.isArray(memory?.journal) && memory.holds && [memory.at, memory.seq].every(Number.isInteger)
	return isSound ? memory : null
})

/** Oldest first. */
const spills = () =>
	names()
		.filter((name) => name.startsWith('journal-'))
		.map((name) => ({ name, lastSeq: Number(name.slice('journal-'.length)) }))
		.sort((one, other) => one.lastSeq - other.lastSeq)

const firstMemoryIn = (fileNames) => {
	for (const fileName of fileNames) {
		const text = read(fileName)
		const memory = parseMemory(text)
		if (memory?.journal.length > LONGEST_JOURNAL) {
			return { fileName, memory: { ...memory, journal: memory.journal.slice(-ENTRIES_KEPT) }, overflow: text }
		}
		if (memory) {
			return { fileName, memory, overflow: null }
		}
	}
	return null
}

/** `{ fileName, memory, overflow }` or null. `overflow` is the whole file, if `memory` leaves older entries out. */
export const loadMemory = () =>
	firstMemoryIn(['memory', 'memory-spare']) ??
	firstMemoryIn(
		spills()
			.map(({ name }) => name)
			.reverse(),
	)

export const storeMemory = (memory, old, ack) => {
	if (old?.overflow && old.memory.seq > ack) {
		remove(old.fileName === 'memory' ? 'memory-spare' : 'memory')
		write(`journal-${old.memory.seq}`, old.overflow)
	}
	const text = JSON.stringify(memory)
	write('memory', text)
	spills().forEach(({ name, lastSeq }) => lastSeq <= ack && remove(name))
	attempt(() => (memory.journal.length > 0 ? write('memory-spare', text) : remove('memory-spare')))
}

/** Every entry past `ack`, in order and once each. */
export const loadJournal = (ack, stored, latest) => {
	const texts = [...spills().map(({ name }) => read(name)), stored?.overflow ?? null]
	const journal = []
	for (const entry of [...texts.flatMap((text) => parseMemory(text)?.journal ?? []), ...latest]) {
		if (entry.seq > (journal.at(-1)?.seq ?? ack)) {
			journal.push(entry)
		}
	}
	return journal
}
