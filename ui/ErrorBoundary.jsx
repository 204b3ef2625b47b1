import { Component } from 'react'

/** Shows `fallback({ error, retry })` in place of children that threw while rendering. */
class ErrorBoundary extends Component {
	state = { error: null }

	static getDerivedStateFromError(error) {
		return { error }
	}

	retry = () => this.setState({ error: null })

	render() {
		const { error } = this.state
		return error ? this.props.fallback({ error, retry: this.retry }) : this.props.children
	}
}

export default ErrorBoundary
