const Toggle = ({ label, value, onChange }) => (
	<label className="field">
		{label}
		<input type="checkbox" checked={Boolean(value)} onChange={(event) => onChange(event.target.checked)} />
	</label>
)

export default Toggle
