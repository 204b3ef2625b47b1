const RangeSlider = ({ label, value, valueText, min, max, step, onChange, color }) => {
	const style = { accentColor: color, width: '100%', height: 44, margin: 0 }
	return (
		<input
			type="range"
			aria-label={label}
			aria-valuetext={valueText}
			min={min}
			max={max}
			step={step}
			value={value}
			onChange={(event) => onChange(event.target.valueAsNumber)}
			style={style}
		/>
	)
}

export default RangeSlider
