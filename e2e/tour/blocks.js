import { blockNow, blockRow, confirm, createBlock, NOW, onboard, openTab, OTHER_TAG, press, unlock } from '../steps'

import { LONG_NAME, north, relaunchWith, UNBROKEN_NAME } from './scenery'

const firstLaunch = async ({ page, phone, open, stop }) => {
	await open({ now: NOW })
	await stop('welcome', 'Lock apps with a real key')
	await phone.setPermission('screenTime', 'denied')
	await onboard(page)
	await stop('welcome, declined', 'You can look around')
	await onboard(page)
	await press(page, 'Create')
	await stop('editor', 'New block')
	await press(page, 'Next')
	await stop('editor, no name', 'Give the block a name.')
	await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME)
	await press(page, 'Next')
	await stop('editor, no apps', 'Choose at least one app')
	await press(page, 'Back')
	await stop('editor, leaving', 'Discard your changes?')
	await confirm(page)
	await stop('home, no access', 'Nothing can be blocked')
	await phone.setPermission('screenTime', 'granted')
	await stop('home, empty', 'No blocks yet')
	await openTab(page, 'Schedules')
	await stop('schedules, no block', 'you need a block first')
	await openTab(page, 'Stats')
	await stop('stats, empty', 'No sessions yet')
	await openTab(page, 'Settings')
	await press(page, 'Re-register key')
	await stop('re-register, empty', 'No keys yet')
	await press(page, 'Back')
	await press(page, 'Export CSV')
	await stop('export, empty', 'Nothing to export')
}

const threeMethods = async ({ page, phone, open, stop }) => {
	await open({ history: 0, now: NOW })
	await stop('home, idle', 'Idle')
	await createBlock(page, { name: LONG_NAME, method: 'QR', apps: ['News', 'Social'] })
	await createBlock(page, { name: UNBROKEN_NAME, method: 'Location' })
	await press(blockRow(page, UNBROKEN_NAME), 'Block Now')
	await stop('home, starting at the place', 'It will last until you have left')
	await confirm(page)
	await phone.moveTo(north(400))
	await phone.advance(20 * 60)
	await blockNow(page, LONG_NAME)
	await blockNow(page)
	await phone.advance(11 * 3600 + 25 * 60)
	await stop('home, three blocking', '3 blocks are on')

	await press(blockRow(page, 'Work'), 'Edit')
	await stop('editor, blocking', 'You can still rename it')
	await press(page, 'Next')
	await stop('tag, kept', 'Your tag stays the same')
	await press(page, 'Back')
	await press(page, 'Delete block')
	await stop('editor, deleting while blocking', 'you unlock it first')
	await confirm(page)
	await stop('unlock, to delete', 'Unlock to delete')
	await press(page, 'Back')
	await press(page, 'Back')
	await press(blockRow(page, LONG_NAME), 'Edit')
	await press(page, 'Next')
	await stop('code, hidden', 'Your code stays the same')
	await press(page, 'Make a new code')
	await stop('code, old key first', 'a new key needs the old one')
	await press(page, 'Back')
	await press(page, 'Back')

	await openTab(page, 'Stats')
	await stop('stats, open sessions', 'Today')
	await openTab(page, 'Settings')
	await press(page, 'Delete all data')
	await stop('settings, refused', 'to delete all data')
	await press(page, 'Re-register key')
	await stop('re-register', 'the old key comes first')
}

const twentyBlocks = async ({ page, phone, open, stop }) => {
	await open({ history: 0, now: NOW })
	await createBlock(page, { name: UNBROKEN_NAME, tag: OTHER_TAG })
	await blockNow(page)
	await phone.advance(45 * 60)
	await unlock(page)
	await stop('home, unlocked', 'Unlocked')
	await press(blockRow(page, UNBROKEN_NAME), 'Edit')
	await press(page, 'Choose apps')
	await stop('picker', 'Choose Activities')
	await press(page, 'Cancel')
	await press(page, 'Delete block')
	await stop('editor, deleting', 'Its schedules go with it')

	// Eighteen more set-ups would take longer than the rest of this leg.
	await relaunchWith(phone, (dump) => {
		const saved = JSON.parse(dump.asyncStorage['persist:live'])
		const blocks = JSON.parse(saved.blocks)
		while (blocks.length < 20) {
			blocks.push({ ...blocks[1], id: `copy${blocks.length}`, name: `Study ${blocks.length - 1}` })
		}
		dump.asyncStorage['persist:live'] = JSON.stringify({ ...saved, blocks: JSON.stringify(blocks) })
		dump.appGroup.plan = null
	})
	await press(page, 'Create')
	await stop('home, twenty blocks', 'You can have up to 20 blocks')
}

export const BLOCK_LEGS = { firstLaunch, threeMethods, twentyBlocks }
