import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildKnowledgeIndex, isSearchable, searchKnowledge } from '../search/searchKnowledge';

/** The first use starts building the index, which is then kept until the app closes. */
export function useKnowledgeSearch(query: string) {
  const { data: index } = useQuery({
    queryKey: ['knowledgeIndex'],
    queryFn: () => buildKnowledgeIndex(),
    staleTime: 'static',
    gcTime: Infinity,
    throwOnError: true,
  });

  return useMemo(() => {
    const hasQuery = isSearchable(query);
    return {
      matches: hasQuery && index ? searchKnowledge(index, query) : undefined,
      isWaitingForIndex: hasQuery && !index,
    };
  }, [index, query]);
}
