import Star from 'lucide-react-native/icons/star';

import { IconButton } from '../../../components/IconButton';
import { LineIconTile } from '../../../components/LineIcon';
import { ListRow } from '../../../components/ListRow';
import { KIND_LABELS, TOPIC_LABELS } from '../../../constants/knowledgeLabels';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useOpenLink } from '../../../hooks/useOpenLink';
import type { KnowledgeEntry } from '../../../models/KnowledgeEntry';
import { findMatchContext } from '../search/highlight';
import { findThumbnailSubject } from '../thumbnails/findThumbnailSubject';
import { THUMBNAIL_PATHS } from '../thumbnails/thumbnailPaths';
import { HighlightedText } from './HighlightedText';

interface EntryRowProps {
  entry: KnowledgeEntry;
  /** The search tokens to highlight. */
  tokens?: readonly string[];
  isBookmarked: boolean;
  onBookmarkChange: (entryId: string, isBookmarked: boolean) => void;
  onLongPress: (entry: KnowledgeEntry) => void;
}

export function EntryRow({
  entry,
  tokens = [],
  isBookmarked,
  onBookmarkChange,
  onLongPress,
}: EntryRowProps) {
  const openLink = useOpenLink();
  const isLargeText = useIsLargeText();
  const category = `${KIND_LABELS[entry.kind].singular} · ${TOPIC_LABELS[entry.topic]}`;
  const matchContext = findMatchContext(entry, tokens);

  return (
    <ListRow
      role="link"
      accessibilityLabel={`${entry.title}. ${category}. ${entry.source}`}
      accessibilityHint="Opens in the browser. Press and hold for more options."
      // At large text sizes, the title needs the thumbnail's width.
      leading={!isLargeText && <LineIconTile path={THUMBNAIL_PATHS[findThumbnailSubject(entry)]} />}
      title={<HighlightedText text={entry.title} tokens={tokens} />}
      subtitle={
        <>
          {matchContext !== undefined && (
            <HighlightedText text={`${matchContext}\n`} tokens={tokens} />
          )}
          {`${category}\n${entry.source}`}
        </>
      }
      onPress={() => openLink(entry.url)}
      onLongPress={() => onLongPress(entry)}
      action={
        <IconButton
          icon={Star}
          size={22}
          label={isBookmarked ? `Remove ${entry.title} from Saved` : `Save ${entry.title}`}
          isFilled={isBookmarked}
          onPress={() => onBookmarkChange(entry.id, !isBookmarked)}
        />
      }
    />
  );
}
