import { LargeHeader } from '../../components/LargeHeader';
import { Screen } from '../../components/Screen';
import { KnowledgeBrowser } from './components/KnowledgeBrowser';

export function KnowledgeScreen() {
  return (
    <Screen>
      <LargeHeader title="Knowledge" />
      <KnowledgeBrowser />
    </Screen>
  );
}
