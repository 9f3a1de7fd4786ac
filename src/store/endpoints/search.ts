import { searchNotebook } from '../../db/repositories/search';
import type { SearchPage, SearchRequest } from '../../types/search';
import { notebookApi, runRead } from '../notebookApi';

export const { useSearchInfiniteQuery } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    search: build.infiniteQuery<SearchPage, SearchRequest, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: ({ nextOffset }) => nextOffset,
      },
      queryFn: runRead((session, { queryArg, pageParam }) =>
        searchNotebook(session, queryArg, pageParam),
      ),
      // Without BlockContent, or each autosave would repeat the search. The tab reloads on focus.
      providesTags: ['Folder', 'ClassEntry', 'Block', 'AgendaItem'],
      keepUnusedDataFor: 0,
    }),
  }),
});
