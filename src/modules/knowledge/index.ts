export { CalculatorKnowledgeScreen } from './CalculatorKnowledgeScreen';
export { GlossaryText } from './GlossaryText';
export { KnowledgeScreen } from './KnowledgeScreen';
export { RelatedEntries } from './RelatedEntries';
