import { format } from 'node:util';

/** A test that expects a message replaces the method: `jest.spyOn(console, 'error')`. */
export function failOnConsoleProblems(): void {
  const problems: string[] = [];

  for (const method of ['warn', 'error'] as const) {
    console[method] = (...values: unknown[]) => {
      // Not thrown here, where React or the app could catch it.
      const { stack = '' } = new Error(`console.${method}: ${format(...values)}`);
      problems.push(stack);
    };
  }

  afterEach(() => {
    if (problems.length > 0) throw new Error(problems.splice(0).join('\n\n'));
  });
}
