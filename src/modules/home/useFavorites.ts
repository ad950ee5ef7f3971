import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { SAVE_FAILED_MESSAGE } from '../../constants/storageMessages';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const FAVORITES_QUERY_KEY = ['favorites'];

export function useFavorites() {
  const { repo } = useServices();
  const { showToast } = useToast();
  const queryClient = useQueryClient();

  const query = useQuery({ queryKey: FAVORITES_QUERY_KEY, queryFn: () => repo.listFavorites() });
  const favoriteIds = query.data?.map(({ calculatorId }) => calculatorId) ?? [];

  const { mutate: toggleFavorite } = useMutation({
    mutationFn: (calculatorId: string) =>
      repo.setFavorite(calculatorId, !favoriteIds.includes(calculatorId)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FAVORITES_QUERY_KEY }),
    onError: () => showToast({ message: SAVE_FAILED_MESSAGE }),
  });

  return {
    favoriteIds,
    toggleFavorite,
    hasLoadFailed: query.isError,
    reloadFavorites: () => void query.refetch(),
  };
}
