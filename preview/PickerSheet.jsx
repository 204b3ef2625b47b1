import { useState } from 'react'
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native'

import TapCover from '../ui/TapCover'

import { phone } from './phone/phone'
import { useSheetScheme } from './useSheetScheme'

const COLORS = {
	light: { sheet: '#F2F2F7', group: '#FFFFFF', text: '#000000', muted: '#63636A', tint: '#0062CC' },
	dark: { sheet: '#1C1C1E', group: '#2C2C2E', text: '#FFFFFF', muted: '#AEAEB2', tint: '#5AABFF' },
}
const SECTIONS = [
	['Apps', (item) => item.kind === 'apps' && !item.name.startsWith('Puzzle')],
	['Categories', (item) => item.kind === 'categories'],
	['Websites', (item) => item.kind === 'websites'],
	['More apps', (item) => item.name.startsWith('Puzzle')],
]

/** Stands in for iOS's activity picker. */
const PickerSheet = ({ picker }) => {
	const colors = COLORS[useSheetScheme()]
	const [chosen, setChosen] = useState(picker.chosen)
	const toggle = (name) =>
		setChosen((names) => (names.includes(name) ? names.filter((other) => other !== name) : [...names, name]))

	const renderButton = (label, names) => (
		<Pressable role="button" aria-label={label} onPress={() => phone.answerPicker(names)} style={styles.button}>
			<Text style={[styles.label, names && styles.strong, { color: colors.tint }]}>{label}</Text>
		</Pressable>
	)
	const renderItem = ({ name }) => {
		const checked = chosen.includes(name)
		return (
			<Pressable
				key={name}
				role="checkbox"
				aria-label={name}
				aria-checked={checked}
				onPress={() => toggle(name)}
				style={[styles.row, { borderColor: colors.sheet }]}
			>
				<View style={[styles.ring, { borderColor: checked ? colors.tint : colors.muted }]}>
					{checked && <View style={[styles.dot, { backgroundColor: colors.tint }]} />}
				</View>
				<Text style={[styles.label, { color: colors.text }]}>{name}</Text>
			</Pressable>
		)
	}

	return (
		<View style={styles.backdrop}>
			<View role="dialog" aria-label="Activity picker" style={[styles.sheet, { backgroundColor: colors.sheet }]}>
				<View style={styles.bar}>
					{renderButton('Cancel', null)}
					<Text style={[styles.label, styles.strong, { color: colors.text }]}>Choose Activities</Text>
					{renderButton('Done', chosen)}
				</View>
				<ScrollView contentContainerStyle={styles.list}>
					{SECTIONS.map(([title, belongs]) => (
						<View key={title}>
							<Text style={[styles.heading, { color: colors.muted }]}>{title}</Text>
							<View style={[styles.group, { backgroundColor: colors.group }]}>
								{picker.items.filter(belongs).map(renderItem)}
							</View>
						</View>
					))}
				</ScrollView>
			</View>
			{/* iOS's sheet ignores taps while it slides in. */}
			<TapCover />
		</View>
	)
}

const styles = StyleSheet.create({
	backdrop: { position: 'absolute', inset: 0, paddingTop: 60, alignItems: 'center', backgroundColor: '#00000066' },
	sheet: { flex: 1, width: '100%', maxWidth: 560, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
	bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingTop: 6 },
	button: { minHeight: 48, paddingHorizontal: 18, justifyContent: 'center' },
	label: { fontSize: 17 },
	strong: { fontWeight: '600' },
	list: { paddingHorizontal: 16, paddingBottom: 40 },
	heading: { fontSize: 13, marginTop: 16, marginBottom: 6, marginLeft: 16 },
	group: { borderRadius: 14, overflow: 'hidden' },
	row: { flexDirection: 'row', alignItems: 'center', gap: 14, height: 46, paddingLeft: 16, borderBottomWidth: 1 },
	ring: { width: 22, height: 22, borderRadius: 11, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
	dot: { width: 12, height: 12, borderRadius: 6 },
})

export default PickerSheet
