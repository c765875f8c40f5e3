const KEY = 'session-token';

export const tokenVault = {
  read: () => localStorage.getItem(KEY),
  write: (token: string) => localStorage.setItem(KEY, token),
  clear: () => localStorage.removeItem(KEY),
};

// Signing in or out in one tab must not leave another tab showing the old account.
window.addEventListener('storage', ({ key }) => key === KEY && window.location.reload());
