export const Route = {
	WELCOME: 'Welcome',
	TABS: 'Tabs',
	HOME: 'Home',
	SCHEDULES: 'Schedules',
	STATS: 'Stats',
	SETTINGS: 'Settings',
	/** Params: `{ blockId }` to edit, none to create. */
	BLOCK_EDITOR: 'BlockEditor',
	/** Params: `{ form }`, the editor's values; with `replace: true`, a new key is set up for a saved block. */
	KEY_SETUP: 'KeySetup',
	/** Params: `{ blockId, purpose }`. A purpose, `change` or `keys`, comes from a refusal. */
	UNLOCK: 'Unlock',
	/** Params: as Unlock. */
	EMERGENCY: 'Emergency',
	/** Params: `{ scheduleId }` to edit, none to create. */
	SCHEDULE_EDITOR: 'ScheduleEditor',
	REPLACE_KEY: 'ReplaceKey',
	EXPORT: 'Export',
	IMPORT: 'Import',
}
