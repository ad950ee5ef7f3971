import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  retryLabel?: string;
}

export function ErrorState({ title, message, onRetry, retryLabel = 'Retry' }: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      message={message}
      action={{ label: retryLabel, onPress: onRetry }}
    />
  );
}
