import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { SAVE_FAILED_MESSAGE } from '../../../constants/storageMessages';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

const BOOKMARKS_QUERY_KEY = ['bookmarks'];
const NO_IDS: string[] = [];

export function useBookmarks() {
  const { repo } = useServices();
  const { showToast } = useToast();
  const queryClient = useQueryClient();

  const { data, status, refetch } = useQuery({
    queryKey: BOOKMARKS_QUERY_KEY,
    queryFn: async () => (await repo.listBookmarks()).map(({ entryId }) => entryId),
  });
  const { mutate } = useMutation({
    mutationFn: ({ entryId, isBookmarked }: { entryId: string; isBookmarked: boolean }) =>
      repo.setBookmarked(entryId, isBookmarked),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: BOOKMARKS_QUERY_KEY }),
    onError: () => showToast({ message: SAVE_FAILED_MESSAGE }),
  });

  return {
    /** Newest first. */
    bookmarkedIds: data ?? NO_IDS,
    status,
    reload: () => void refetch(),
    setBookmarked: (entryId: string, isBookmarked: boolean) => mutate({ entryId, isBookmarked }),
  };
}

export type Bookmarks = ReturnType<typeof useBookmarks>;
