/** `options` maps each value to its wording. */
const Choice = ({ label, value, options, onChange }) => (
	<label className="field">
		{label}
		<select value={value} onChange={(event) => onChange(event.target.value)}>
			{Object.entries(options).map(([option, text]) => (
				<option key={option} value={option}>
					{text}
				</option>
			))}
		</select>
	</label>
)

export default Choice
