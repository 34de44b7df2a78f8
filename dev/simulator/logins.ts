/** The only account of the simulator and of the fake server. */
export const TEST_LOGIN = { username: 'maintenance', password: 'bottling-line-1' } as const;

export function isTestLogin(username: string, password: string): boolean {
  return username === TEST_LOGIN.username && password === TEST_LOGIN.password;
}
