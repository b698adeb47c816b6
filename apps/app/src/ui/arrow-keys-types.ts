/** Lets Up and Down move the focus through rows. Both give props for a view. */
export interface ArrowKeys {
  within: object;
  /** For each row. With `opens`, arriving there also presses it. */
  stop(opens?: boolean): object;
}
