import assert from 'node:assert/strict';
import type { ChecklistScope } from '@/domain/checklist';
import {
  countChanges,
  sumChanges,
  type ConflictChoice,
  type SyncDirection,
} from '@/domain/checklistMerge';
import { selectSyncStatus } from '@/stores/sync/store';
import type { ConflictPrompt, SyncOutcome } from '@/stores/sync/types';
import type { LoggedRequest } from '../standInServer/requestLog';
import type { TestApp } from './launchTestApp';

export const GET_CHECKLIST = { method: 'GET', path: '/checklist' } as const;
export const PUT_CHECKLIST = { method: 'PUT', path: '/checklist' } as const;

export type ChecklistRow = [circleId: number, colorIndex: number, memo: string];

type Choice = ConflictChoice | null;
type ChooseResolution = (prompt: ConflictPrompt) => Choice | Promise<Choice>;

export function getScope(app: TestApp): ChecklistScope {
  const { scope } = app.stores.checklist.getState();
  assert(scope, 'No edition is selected');
  return scope;
}

/** Runs a sync to its end. Without `chooseResolution`, a conflict rejects. */
export async function runSync(
  app: TestApp,
  direction: SyncDirection,
  chooseResolution: ChooseResolution = ({ conflicts }) =>
    assert.fail(`Unexpected conflicts: ${JSON.stringify(conflicts)}`),
): Promise<SyncOutcome> {
  const { sync } = app.stores;
  const scope = getScope(app);
  await new Promise((resolve, reject) => {
    const unsubscribe = sync.subscribe((state, previous) => {
      const { prompt } = selectSyncStatus(state, scope);
      if (prompt && prompt !== selectSyncStatus(previous, scope).prompt) {
        Promise.resolve(prompt)
          .then(chooseResolution)
          .then(prompt.submitChoice, reject);
      }
    });
    sync
      .getState()
      .syncChecklist(scope, direction)
      .finally(unsubscribe)
      .then(resolve, reject);
  });
  const { outcome } = selectSyncStatus(sync.getState(), scope);
  assert(outcome, `Another sync was running at the start of the ${direction}`);
  return outcome;
}

/** The listed entries, in circle ID order. */
export function getLocalRows(app: TestApp): ChecklistRow[] {
  return [...app.stores.checklist.getState().entries.values()]
    .flatMap(({ circleId, colorIndex, memo }): ChecklistRow[] =>
      colorIndex === null ? [] : [[circleId, colorIndex, memo]],
    )
    .sort(([a], [b]) => a - b);
}

export function getRemoteRows(app: TestApp): ChecklistRow[] {
  return app.server
    .getChecklist(app.edition.editionId, app.email)
    .entries.map(({ circleId, colorIndex, memo }) => [
      circleId,
      colorIndex,
      memo,
    ]);
}

export function setRemoteRows(app: TestApp, rows: ChecklistRow[]): void {
  app.server.setChecklist(
    app.edition.editionId,
    rows.map(([circleId, colorIndex, memo]) => ({
      circleId,
      colorIndex,
      memo,
    })),
    app.email,
  );
}

export async function countUnexportedChanges(app: TestApp): Promise<number> {
  const base = await app.services.sync.loadMergeBase(getScope(app));
  const { entries } = app.stores.checklist.getState();
  return sumChanges(countChanges(base.entries, entries));
}

export function getExportRequests(app: TestApp): LoggedRequest[] {
  return app.server.requests.filter(({ method }) => method === 'PUT');
}

/** Sends a lost request again, as a network that had only delayed it would. Resolves with whether it was applied. */
export async function deliverLateRequest(
  app: TestApp,
  { path, headers, body }: LoggedRequest,
): Promise<boolean> {
  const response = await fetch(`${app.server.url}${path}`, {
    method: 'PUT',
    headers: {
      Authorization: String(headers.authorization),
      'Content-Type': 'application/json',
      'If-Match': String(headers['if-match']),
      'X-Export-Id': String(headers['x-export-id']),
    },
    body: JSON.stringify(body),
  });
  assert([204, 412].includes(response.status), await response.text());
  return response.ok;
}
