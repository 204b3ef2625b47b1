import { aBlock, aKey, aState, hashOf, momentAt } from '../../testing/ruleScenes'
import { methodOf } from '../blocks/state'
import { putKey, removeKey } from './edit'
import { findKey, readersOf } from './kinds'

const moment = momentAt('Mon 08:00')
const add = (state, evidence, replaces) => putKey(state, { blockId: 'work', evidence, replaces }, moment)
const barcode = (...reads) => ({ kind: 'BARCODE', reads })

test('a UPC-A code and its EAN-13 form are one key, which counts as QR when it comes first', () => {
	const [block] = add(aState(), barcode('036000291452', '0036000291452'), hashOf('04AB')).blocks
	expect(['036000291452', '0036000291452'].map((text) => findKey(block, { reader: 'camera', text }, hashOf))).toEqual([
		block.keys[0],
		block.keys[0],
	])
	expect([block.keys.length, methodOf(block)]).toEqual([1, 'QR'])
})

test('a key matches only through its own reader', () => {
	expect(findKey(aBlock(), { reader: 'tag', text: '04:ab' }, hashOf)).toBeDefined()
	expect(findKey(aBlock(), { reader: 'camera', text: '04AB' }, hashOf)).toBeUndefined()
})

test('the reader that was last used comes first, while the block has a key for it', () => {
	const keys = [aKey('NFC', '04AB'), aKey('QR', 'code')]
	expect(readersOf(aBlock({ keys, lastReader: 'camera' }))).toEqual(['camera', 'tag'])
	expect(readersOf(aBlock({ lastReader: 'camera' }))).toEqual(['tag'])
})

test.each([
	['one read', barcode('96385074'), 'twice'],
	['two products', barcode('96385074', '4006381333931'), 'different barcodes'],
	['a link', barcode('https://example.com', 'https://example.com'), 'not a product barcode'],
	['a key that it has', { kind: 'NFC', reads: ['04AB', '04AB'] }, 'already a key'],
])('%s is refused as a new key', (_, evidence, cause) => {
	expect(() => add(aState(), evidence)).toThrow(cause)
})

test('a code is confirmed only by this block’s own waiting set-up', () => {
	const waitingFor = (blockId) => aState({ setups: [{ blockId, hash: hashOf('code'), madeAt: 5 }] })
	expect(() => add(waitingFor('other'), { kind: 'QR', scanned: 'code' })).toThrow('Scan the code')
	expect(() => add(waitingFor('work'), { kind: 'QR', scanned: 'another code' })).toThrow('Scan the code')
	expect(add(waitingFor('work'), { kind: 'QR', scanned: 'code' }).setups).toEqual([])
})

test('a block has one to five keys', () => {
	const full = aState({ blocks: [aBlock({ keys: ['A', 'B', 'C', 'D', 'E'].map((id) => aKey('NFC', id)) })] })
	expect(() => add(full, barcode('96385074', '96385074'))).toThrow('up to 5')
	expect(add(full, barcode('96385074', '96385074'), hashOf('C')).blocks[0].keys[2].kind).toBe('BARCODE')
	expect(() => removeKey(aState(), { blockId: 'work', hash: hashOf('04AB') }, moment)).toThrow('only key')
})
