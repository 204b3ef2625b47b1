import { phone } from '../../../preview/phone/phone'
import { blockNow } from '../../../store/blocks'
import { checkCodeVisible } from '../../../store/codes'
import { addBlock, startOnboarded } from '../../../testing/storeSteps'

import { sendSheet, toShareSheet } from './sendSheet'

test('a block that starts blocking while its picture is drawn shares nothing, and leaves no file', async () => {
	const app = await startOnboarded()
	const { id } = await addBlock(app, { method: 'QR' })
	const hidden = new Promise(() => {})
	const send = sendSheet({ svg: {}, name: 'Work', guard: checkCodeVisible(id), deliver: toShareSheet, hidden })

	const both = (dispatch) => Promise.all([dispatch(send), dispatch(blockNow(id))])
	await expect(app.dispatch(both)).rejects.toMatchObject({ code: 'blocking' })
	expect(await phone.sharedFiles()).toEqual([])
	expect((await phone.dump()).tempFiles).toEqual({})
})
