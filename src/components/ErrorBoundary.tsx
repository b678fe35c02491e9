import { Component, type ReactNode } from 'react';

interface Props {
    fallback: ReactNode;
    children: ReactNode;
}

interface State {
    hasError: boolean;
}

/** Shows `fallback` after a render error, which would otherwise end the process and the blocking service with it. */
export class ErrorBoundary extends Component<Props, State> {
    state: State = { hasError: false };

    static getDerivedStateFromError(): State {
        return { hasError: true };
    }

    render(): ReactNode {
        return this.state.hasError ? this.props.fallback : this.props.children;
    }
}
