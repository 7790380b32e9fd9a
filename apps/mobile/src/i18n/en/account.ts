export const account = {
  firstSync: {
    fetching_zero: 'Fetching your library…',
    fetching_one: 'Fetching your library: {{count, number}} item so far',
    fetching_other: 'Fetching your library: {{count, number}} items so far',
    interrupted: "Your library hasn't all reached this device yet.",
  },
};
