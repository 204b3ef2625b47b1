.framed {
	--ink: light-dark(#1b1d26, #f1f2f6);
	--muted: light-dark(#575c6b, #a9aebd);
	--card: light-dark(#fff, #23252e);
	--fill: light-dark(#eef0f5, #343743);
	--accent: light-dark(#1259c9, #8ab9ff);
	color-scheme: light dark;
	background: light-dark(#e6e8ee, #16171c);
}

.panel {
	max-width: 730px;
	margin-left: calc(var(--left) + var(--width) + 48px);
	padding: calc(var(--top) - 12px) 24px 28px 0;
	color: var(--ink);
	font: 13px/1.4 Rubik-Regular;
}
.panel :is(h1, h2, summary, strong) {
	margin: 0;
	font: 14px Rubik-Medium;
}
.panel h1 {
	font: 22px Rubik-SemiBold;
}
.panel p {
	margin: 0;
	color: var(--muted);
}
.panel header p {
	margin: 4px 0 14px;
}
.columns {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
	gap: 0 10px;
}

.card {
	margin-bottom: 10px;
	padding: 12px 14px;
	border-radius: 16px;
	background: var(--card);
	transition: box-shadow 0.2s;
}
.card > * + *,
.panel .card > p,
.card fieldset > .row {
	margin-top: 6px;
}
.card h2 {
	display: flex;
	align-items: center;
	gap: 8px;
	min-height: 22px;
}
.card h2 .glyph {
	color: var(--muted);
}
.card summary {
	cursor: pointer;
}
.cued {
	box-shadow: 0 0 0 2px var(--accent);
}
.cue {
	margin-left: auto;
	padding: 3px 10px;
	border-radius: 12px;
	color: var(--card);
	background: var(--accent);
	font-size: 12px;
}
.wallpaper {
	color: #fff;
	background: linear-gradient(160deg, #1f3c6e, #3f2f6b 60%, #6b3560) #3f2f6b;
}
.card .apps {
	margin: 8px 0 10px;
}
.panel .wallpaper p {
	color: #e4e0f5;
	font-size: 12px;
}
.notice {
	padding: 8px 10px;
	border-radius: 10px;
	background: var(--fill);
}
.panel .notice strong {
	display: block;
	color: var(--ink);
	font-size: 13px;
}

.panel fieldset {
	min-width: 0;
	margin-inline: 0;
	padding: 0;
	border: 0;
}
.row {
	display: flex;
	flex-wrap: wrap;
	gap: 5px;
}
.things {
	display: grid;
	grid-template-columns: 1fr 1fr;
	gap: 5px;
}
.field {
	display: flex;
	align-items: center;
	justify-content: space-between;
	gap: 12px;
	min-height: 26px;
}
.field select {
	width: 164px;
}
.field [type='checkbox'] {
	width: 18px;
	height: 18px;
	margin: 0;
	accent-color: var(--accent);
}
.panel :is(button, select, [type='datetime-local']) {
	padding: 4px 8px;
	border: 0;
	border-radius: 8px;
	color: inherit;
	background: var(--fill);
	font: inherit;
	cursor: pointer;
}
.panel button {
	flex: 1 0 auto;
	min-height: 30px;
}
.panel button:enabled:hover {
	box-shadow: inset 0 0 0 1.5px var(--accent);
}
.panel button:enabled:active,
.panel button[aria-pressed='true'] {
	color: var(--card);
	background: var(--accent);
}
.panel button:disabled {
	opacity: 0.55;
	cursor: default;
}
.things button {
	display: grid;
	place-content: center;
}
.things small {
	color: var(--muted);
	font-size: 11px;
}
.panel .quiet button {
	min-height: 26px;
	color: var(--muted);
	background: none;
}

@media (max-width: 820px) {
	.panel {
		margin: 0 auto;
		padding: calc(var(--top) + var(--height) + 40px) 16px 28px;
	}
}
