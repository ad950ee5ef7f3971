export interface Store<State, Action> {
  getState: () => State;
  dispatch: (action: Action) => void;
  subscribe: (listener: () => void) => () => void;
}

/** A reducer's state outside React, for `useSyncExternalStore`. Listeners run in subscription order. */
export function createStore<State, Action>(
  reduceState: (state: State, action: Action) => State,
  initialState: State,
): Store<State, Action> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    dispatch(action) {
      state = reduceState(state, action);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
