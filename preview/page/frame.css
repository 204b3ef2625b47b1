html,
body,
#page {
	height: 100%;
	margin: 0;
}
.screen,
.app {
	display: flex;
	flex-direction: column;
	height: 100%;
}
.screen {
	overflow: hidden;
}
.webcam {
	width: 100%;
	height: 100%;
	object-fit: cover;
}
/* The radius slider, drawn as iOS draws it. The thumb's border image is the track. */
@supports selector(::-webkit-slider-thumb) {
	.screen input[type='range'] {
		appearance: none;
		overflow: hidden;
		background: none;
	}
	.screen input[type='range']::-webkit-slider-thumb {
		appearance: none;
		width: 28px;
		height: 28px;
		border-radius: 50%;
		background: #fff;
		box-shadow: inset 0 0 0 1px #0004;
		border-image: linear-gradient(90deg, #6759ef 50%, #7c849666 0) 0 1 / calc(50% - 2px) 100vw / 0 100vw;
	}
}
.glyph::before {
	content: attr(data-glyph);
	font-family: FontAwesome6Free-Solid;
	font-weight: 400;
}

.framed {
	--width: 390px;
	--height: clamp(560px, 100vh - 56px, 844px);
	--top: max(28px, (100vh - var(--height)) / 2);
	--left: max(40px, (100vw - var(--width) - 780px) / 2);
	--radius: 48px;
	--status: 50px;
	--position: fixed;
}
.framed.tablet {
	--width: 720px;
	--height: clamp(560px, 100vh - 56px, 1024px);
	--radius: 22px;
	--status: 30px;
}

/* react-native-web puts each Modal in an unstyled child of the body. Those are laid over the screen. */
.framed .screen,
.framed > div:not([id], [style]) {
	position: var(--position);
	top: var(--top);
	left: var(--left);
	width: var(--width);
	height: var(--height);
	border-radius: var(--radius);
	contain: paint;
}
.framed > div:not([id], [style]) {
	pointer-events: none;
}
:where(.framed > div:not([id], [style])) > * {
	pointer-events: auto;
}

/* react-native-safe-area-context reads its insets from this element's padding, measured from the window's edges. */
.framed > div[style*='safe-area-inset'] {
	padding: calc(var(--top) + var(--status)) 0 max(24px, 100vh - var(--top) - var(--height) + 24px) !important;
}

.framed .screen {
	color: #000;
	background: #fff;
	box-shadow:
		0 0 0 10px #0b0b0d,
		0 0 0 12px #55565e,
		0 24px 60px 10px #0005;
}
.framed .screen.dark {
	color: #fff;
	background: #000;
}

.status {
	position: absolute;
	inset: 0 0 auto;
	display: grid;
	grid-template-columns: 1fr auto 1fr;
	place-items: center;
	height: var(--status);
	font: 15px Rubik-Medium;
	pointer-events: none;
}
.island {
	width: 108px;
	height: 30px;
	border-radius: 15px;
	color: #8cc4ff;
	background: #000;
	font-size: 13px;
	line-height: 30px;
	text-align: center;
	white-space: nowrap;
	overflow: hidden;
	transition: width 0.2s;
}
.island.reading {
	width: 150px;
	box-shadow: 0 0 0 2px #3c96ff;
}
.tablet .island {
	width: 520px;
	visibility: hidden;
}
.home-bar {
	position: absolute;
	inset: auto calc(50% - 66px) 7px;
	height: 5px;
	border-radius: 3px;
	background: currentColor;
	pointer-events: none;
}

.springboard {
	position: absolute;
	inset: 0;
	display: flex;
	flex-direction: column;
	justify-content: space-between;
	padding: 76px 18px 26px;
}
.dock {
	display: grid;
	justify-items: center;
	gap: 6px;
	padding: 14px;
	border: 0;
	border-radius: 30px;
	color: #fff;
	background: #fff2;
	font: 13px Rubik-Medium;
	cursor: pointer;
}
.apps {
	display: grid;
	grid-template-columns: repeat(4, 1fr);
	gap: 12px 0;
	margin: 0;
	padding: 0;
	font: 12px Rubik-Regular;
}
.apps li {
	position: relative;
	display: grid;
	justify-items: center;
	gap: 4px;
}
.icon {
	display: grid;
	place-items: center;
	width: 50px;
	height: 50px;
	border-radius: 13px;
	color: #fff;
	background: linear-gradient(#fff3, transparent) var(--color);
	font-size: 22px;
	transition: filter 0.3s;
}
.icon.ours {
	--color: #14151d;
}
.shielded .icon {
	filter: grayscale(1) brightness(0.45);
}
.shield {
	position: absolute;
	top: -5px;
	left: calc(50% + 10px);
	display: grid;
	place-items: center;
	width: 24px;
	height: 24px;
	border-radius: 50%;
	color: #1d1f2b;
	background: #fff;
}

@media (max-width: 820px) {
	.framed,
	.framed.tablet {
		--width: min(390px, 100vw - 32px);
		--top: 28px;
		--left: calc((100vw - var(--width)) / 2);
		--position: absolute;
	}
}
