/** Holds an immutable state for `useSyncExternalStore`. */
export class ObservableStore<State extends object> {
    private readonly listeners = new Set<() => void>();
    private state: State;

    constructor(initialState: State) {
        this.state = initialState;
    }

    readonly getState = (): State => this.state;

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    protected updateState(patch: Partial<State>): void {
        this.state = { ...this.state, ...patch };
        this.listeners.forEach(listener => listener());
    }
}
