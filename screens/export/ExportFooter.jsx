import { StyleSheet } from 'react-native'

import { TARGET } from '../../theme/metrics'
import { useAnnouncement } from '../../ui/announce'
import Button from '../../ui/basics/Button'
import ProgressBar from '../../ui/basics/ProgressBar'
import Stack from '../../ui/basics/Stack'
import Text from '../../ui/basics/Text'
import TextLink from '../../ui/basics/TextLink'
import ErrorStrip from '../../ui/ErrorStrip'
import Strip from '../../ui/Strip'

import { resultText, totalText } from './exportText'

/** One line over the button: the progress, else how the export went, else what it would hold. */
const Status = ({ run: { progress, cancel, error, result }, preview, isCounting }) => {
	if (progress !== null) {
		return (
			<Stack row gap="lg">
				<ProgressBar label="Writing the file" value={progress} style={styles.bar} />
				<TextLink title="Cancel" onPress={cancel} />
			</Stack>
		)
	}
	if (error) return <ErrorStrip error={error} />
	if (result)
		return <Strip tone={result.incompleteWeeks.length > 0 ? 'warning' : 'success'} message={resultText(result)} />
	if (!preview && !isCounting) return null
	return (
		<Stack center style={styles.total}>
			<Text variant="label" tone={preview?.count ? 'main' : 'soft'} center tabular>
				{preview ? totalText(preview) : 'Counting…'}
			</Text>
		</Stack>
	)
}

/** The button does not wait for the count. */
const ExportFooter = ({ run, preview, isCounting, onExport }) => {
	useAnnouncement(run.result ? resultText(run.result) : preview && totalText(preview))
	return (
		<Stack gap="sm">
			<Status run={run} preview={preview} isCounting={isCounting} />
			<Button
				title="Export"
				icon="arrow-up-from-bracket"
				loading={run.busy}
				disabled={preview?.count === 0}
				onPress={onExport}
			/>
		</Stack>
	)
}

const styles = StyleSheet.create({ bar: { flex: 1, alignSelf: 'center' }, total: { minHeight: TARGET } })

export default ExportFooter
