import { isTablet } from 'react-native-device-info'
import NfcManager, { NfcTech } from 'react-native-nfc-manager'

/** Without a technology the library asks about the NDEF reader, which gives no tag id. */
export const canReadTags = async () => !isTablet() && NfcManager.isSupported(NfcTech.MifareIOS)
