export const accountCalls = ({ get, post, patch, remove }) => ({
  register: (credentials) => post('/auth/register', credentials),
  signIn: (credentials) => post('/auth/login', credentials),
  signOut: () => post('/auth/logout', {}),
  changePassword: (passwords) => post('/auth/password', passwords),
  deleteAccount: (confirmation) => remove('/account', confirmation),
  getUser: () => get('/me'),
  editUser: (changes) => patch('/me', changes),
});
