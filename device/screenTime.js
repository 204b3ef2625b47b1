import { nativeModule } from './nativeModule'

/** `granted`, or `denied` if the user declined. iOS shows its prompt again after a refusal. */
export const requestAuthorization = async () => nativeModule().requestAuthorization()

/** The new selection, or null if cancelled. The bridge takes no null, so no selection is sent as empty text. */
export const presentPicker = async (selection) => (await nativeModule().presentPicker(selection ?? '')) ?? null

/** `{ apps, categories, websites }` in the union of the selections. */
export const countSelections = async (selections) =>
	JSON.parse(await nativeModule().countSelections(JSON.stringify(selections)))
