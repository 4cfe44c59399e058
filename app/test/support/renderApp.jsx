import { fork } from 'node:child_process';
import { once } from 'node:events';
import { configure, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { accountRepository } from '../../src/repositories/accountRepository';
import { createApiClient } from '../../src/services/api/client';
import { deviceStorage } from '../../src/services/session/deviceStorage';

/** Set `network.isCut` to take the app's signal away. */
export const network = { isCut: false };
const mockNetwork = network;

jest.mock('expo-sqlite', () => require('./nodeSqlite').createSqliteModule());
jest.mock('expo-file-system', () => require('./memoryFileSystem').createFileSystem());
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'bmf://',
}));
jest.mock('expo-secure-store', () => ({
  getItem: () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

// Jest has no XMLHttpRequest, so Node carries the requests, and reads `{ uri }` parts as a tablet does.
jest.mock('axios', () => {
  const axios = jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs');
  const http = axios.getAdapter('http');
  const adapter = (config) =>
    mockNetwork.isCut ? Promise.reject(new axios.AxiosError('Network Error')) : http(config);
  return {
    ...axios,
    __esModule: true,
    default: { create: (config) => axios.create({ ...config, adapter }) },
  };
});

const NodeFormData = require('form-data');
global.FormData = class extends NodeFormData {
  append(name, value) {
    if (!value.uri) return super.append(name, value);
    const { File } = require('expo-file-system');
    return super.append(name, new File(value.uri).bytesSync(), value.name);
  }
};

configure({ asyncUtilTimeout: 60_000 });

let sites;

beforeAll(async () => {
  sites = fork(require.resolve('./serveSites.js'), { execArgv: [] });
  await once(sites, 'message');
});

afterAll(() => sites.disconnect());

beforeEach(async () => {
  // The database and the server answer in their own time, so no act() can hold every update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  network.isCut = false;
  require('expo-sqlite').reset();
  require('expo-file-system').reset();
  await Promise.all(['bmf.server', 'bmf.user'].map(deviceStorage.remove));
});

/**
 * A new technician with a building, a plan and a project on the real server, and one entry for
 * each of `entries` (`{ status, …fields }`). `office` calls the API as the planner.
 */
export async function addSite(entries = []) {
  sites.send(entries);
  const [site] = await once(sites, 'message');
  const tokens = { get: () => site.planner };
  return { ...site, office: createApiClient({ origin: site.origin, tokens }) };
}

/** Starts the whole app, as after a cold start, at a deep link such as `projects/ID/logbook`. */
export function launchApp(address) {
  Linking.getInitialURL.mockResolvedValue(address ? `bmf://${address}` : null);
  return render(<App />);
}

/** Signs the site's technician in, waits until the project is ready offline, and opens `address`. */
export async function renderApp(site, address) {
  await accountRepository.connect(site.origin);
  await accountRepository.signIn(site.origin, 'password', site.technician);
  launchApp();
  await screen.findByText('Ready offline');
  if (!address) return;
  screen.unmount();
  launchApp(address);
}
