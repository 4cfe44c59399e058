import { apiClient } from '../../e2e/support/api.js';
import { BMF, startServer } from '../../e2e/support/server.js';

/** Runs `bmf demo`. An account's `name` is the first part of its email, such as `technician2`. */
export async function startDemo() {
  const { url, stop, output } = await startServer({ command: [...BMF, 'demo'] });
  function account(name) {
    const [, email, password] = new RegExp(` (${name}@\\S+) +(\\S+)`).exec(output());
    return { email, password };
  }
  async function apiAs(name) {
    const { accessToken } = await apiClient(url).post('/auth/login', account(name));
    return apiClient(url, accessToken);
  }
  return { url, account, apiAs, stop: () => stop() };
}
