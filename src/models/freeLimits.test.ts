import { getFreeLimitMessage, hasProFeatures } from './freeLimits';
import { DEFAULT_SETTINGS } from './records/settings';
import {
  createTestServer,
  createTestTag,
  createTestWorkspace,
} from '../../tests/support/workspaceFixtures';

function createWorkspace(serverCount: number, tagCount: number) {
  return createTestWorkspace({
    servers: Array(serverCount).fill(createTestServer()),
    tags: Array(tagCount).fill(createTestTag()),
  });
}

it('gives everyone Pro in this release', () => {
  expect(hasProFeatures(DEFAULT_SETTINGS)).toBe(true);
});

it.each([true, false])('follows proActive %s after the initial release', (proActive) => {
  expect(hasProFeatures({ ...DEFAULT_SETTINGS, proActive }, false)).toBe(proActive);
});

it('allows 2 servers and 50 tags', () => {
  expect(getFreeLimitMessage(undefined, createWorkspace(2, 50))).toBeNull();
});

it('refuses a third server', () => {
  expect(getFreeLimitMessage(createWorkspace(2, 0), createWorkspace(3, 0))).toMatch(/2 servers/);
});

it('refuses a 51st tag', () => {
  expect(getFreeLimitMessage(createWorkspace(1, 50), createWorkspace(1, 51))).toMatch(/50 tags/);
});

it('allows edits to a workspace that is already over the limits', () => {
  expect(getFreeLimitMessage(createWorkspace(5, 80), createWorkspace(5, 79))).toBeNull();
});
