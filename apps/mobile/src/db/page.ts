/** The part of a long list that one query reads. */

export interface Page {
  offset: number;
  limit: number;
}
