/** The registry of authors. */
import {
  claimAuthorName,
  deleteUnusedAuthor,
  readAuthors,
  type Author,
  type ListedAuthor,
} from '../../db/library/authors';
import {
  useLocalMutation,
  useLocalQuery,
  type Mutation,
  type Query,
} from '../local';

export type { Author, ListedAuthor };

export function useAuthors(): Query<ListedAuthor[]> {
  return useLocalQuery(['authors'], readAuthors);
}

/** Renames `author`, or adds a new one. False if another author has the name. */
export function useNameAuthor(author?: Author): Mutation<string, boolean> {
  return useLocalMutation(async (tx, name, { device }) => {
    const id = author?.id ?? device.randomId();
    return (await claimAuthorName(tx, { ...author, id, name })) === id;
  });
}

/** Gives the number of texts that block the deletion. */
export function useDeleteAuthor(): Mutation<string, number> {
  return useLocalMutation(deleteUnusedAuthor);
}
