/** The system's text size. `setValue` changes it while the app runs, as the phone's settings do. */
export function createFontScaleStandIn(initialValue = 1) {
  const listeners = new Set<() => void>();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue: (nextValue: number) => {
      value = nextValue;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
