import { appendNameSuffix } from '../../../models/userText';

/** `baseName`, or "baseName 2", "baseName 3" and so on while the name is taken. */
export function suggestName(baseName: string, takenNames: string[]): string {
  const taken = new Set(takenNames);
  let name = baseName;
  for (let number = 2; taken.has(name); number++) name = appendNameSuffix(baseName, ` ${number}`);
  return name;
}
