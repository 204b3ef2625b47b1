// Draws the app icon and the launch screen's mark from assets/mark.json. Needs Chromium: CHROMIUM, or on PATH.
const { execSync } = require('node:child_process')
const { writeFileSync } = require('node:fs')
const path = require('node:path')
const { chromium } = require('@playwright/test')
const { PNG } = require('pngjs')

const mark = require('../assets/mark.json')

const CATALOG = path.join(__dirname, '../ios/PhysicalBlocker/Images.xcassets')
const SIZE = 1024
const RGB = 2

const key = `<path d="${mark.path}" fill="none" stroke="#FFFFFF" stroke-width="${mark.strokeWidth}" stroke-linecap="round"/>`
const svg = (size, content) =>
	`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>\n`

const icon = svg(
	SIZE,
	`<linearGradient id="ground" x2="0" y2="1"><stop stop-color="#7A6DF7"/><stop offset="1" stop-color="#5A4BE0"/></linearGradient>
	<rect width="100" height="100" fill="url(#ground)"/>
	<g transform="translate(19 19) scale(0.62)">${key}</g>`,
)

const draw = async () => {
	const executablePath = process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim()
	const browser = await chromium.launch({ executablePath })
	const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } })
	await page.setContent(`<body style="margin:0;overflow:hidden">${icon}`)
	const picture = PNG.sync.read(await page.screenshot())
	await browser.close()

	// The App Store refuses an icon with an alpha channel.
	writeFileSync(path.join(CATALOG, 'AppIcon.appiconset/AppIcon.png'), PNG.sync.write(picture, { colorType: RGB }))
	writeFileSync(path.join(CATALOG, 'LaunchMark.imageset/LaunchMark.svg'), svg(100, key))
}

draw()
