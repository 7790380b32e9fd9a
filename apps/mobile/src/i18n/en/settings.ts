export const settings = {
  sync: { conflictCopy: '(conflict copy)' },
};
