/** Nothing is sold, so every feature is always unlocked. */
export const Entitlements = { isUnlocked: () => true }
