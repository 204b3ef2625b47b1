/** "400 m", "1.2 km" or "5,837 km". */
export const distanceText = (metres) => {
	if (Math.round(metres) <= 1000) return `${Math.round(metres)} m`
	const km = metres < 100_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000)
	return `${km.toLocaleString('en-US')} km`
}

/** Rounded up, so that a fix which is too poor never reads as good enough. */
export const accuracyText = (fix) => distanceText(Math.ceil(fix.accuracy))
