/** The test login's e-mail and password. */
export const testLogin = {
  email: 'reader@surayomi.test',
  password: 'surasura-yomu',
};
