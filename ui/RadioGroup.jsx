import Stack from './basics/Stack'

/** Groups option cards, radio rows or (with `row wrap`) chips under one spoken name. */
const RadioGroup = ({ label, ...rest }) => <Stack role="radiogroup" aria-label={label} gap="sm" {...rest} />

export default RadioGroup
