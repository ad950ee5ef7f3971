import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { ActionSheet } from '../../../components/ActionSheet';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { KnowledgeEntry } from '../../../models/KnowledgeEntry';
import { getArchiveUrl } from '../entries/catalog';

interface EntryMenuProps {
  entry: KnowledgeEntry;
  isOpen: boolean;
  onClose: () => void;
}

export function EntryMenu({ entry, isOpen, onClose }: EntryMenuProps) {
  const openLink = useOpenLink();
  const { clipboard } = useServices();
  const { showToast } = useToast();

  function copyLink() {
    clipboard.copyText(entry.url).then(
      () => showToast({ message: 'Link copied' }),
      () => showToast({ message: "Couldn't copy link." }),
    );
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={entry.title}
      actions={[
        {
          label: 'Open link',
          description: entry.source,
          icon: ExternalLink,
          onPress: () => openLink(entry.url),
        },
        {
          label: 'Open archived copy',
          description: 'From the Internet Archive, if the page has moved',
          icon: Archive,
          onPress: () => openLink(getArchiveUrl(entry)),
        },
        { label: 'Copy link', icon: Copy, onPress: copyLink },
      ]}
    />
  );
}
