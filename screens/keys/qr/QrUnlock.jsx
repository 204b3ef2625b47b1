import Page from '../../../ui/Page'

import CodeScanner from './CodeScanner'

const QrUnlock = ({ block, title, onScan, footer }) => (
	<Page title={title} subtitle={block.name} footer={footer}>
		<CodeScanner onScan={onScan} />
	</Page>
)

export default QrUnlock
