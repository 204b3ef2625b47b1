// An alert stays until it is dismissed: `accessLost`, `recovered` (from the plan) or `reset` (nothing could be).

export const withAlert = (alerts, alert) => (alerts.includes(alert) ? alerts : [...alerts, alert])

export const raiseAlert = (state, alert) => ({ ...state, alerts: withAlert(state.alerts, alert) })

export const dropAlert = (state, alert) => ({ ...state, alerts: state.alerts.filter((other) => other !== alert) })
