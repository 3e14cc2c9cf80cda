import type { ColorIndex } from '@/domain/checklist';
import type { ConflictChoice, EntryVersions } from '@/domain/checklistMerge';
import { Random } from '@dev/sampleEditions/random';
import type { LoggedRequest } from '@dev/standInServer/requestLog';
import {
  addCircle,
  findReference,
  getEntry,
  saveMemo,
} from '@dev/testing/checklistSteps';
import type { TestApp } from '@dev/testing/launchTestApp';
import { startSecondPhone, startSyncApp } from '@dev/testing/startSyncApp';
import {
  countUnexportedChanges,
  deliverLateRequest,
  GET_CHECKLIST,
  getExportRequests,
  getLocalRows,
  getRemoteRows,
  PUT_CHECKLIST,
  runSync,
} from '@dev/testing/syncSteps';

const SEEDS = Array.from({ length: 16 }, (_, index) => index + 1);
const STEP_COUNT = 70;
const CIRCLE_IDS = [1, 2, 3, 4];
const FIELDS = ['colorIndex', 'memo'] as const;

/** Each color and memo is written once per circle, so a value identifies its edit. */
const getEditId = (
  circleId: number,
  value: number | string | null | undefined,
) => `${circleId}:${value}`;

/** Two users' actions, and what they expect from them. The expectations use no merge rule. */
class Simulation {
  /** Edits that no user has overwritten, removed or chosen to drop. */
  private readonly liveEdits = new Set<string>();
  /** Edits that a user has overwritten or removed and not chosen again, with the phones on which that happened. */
  private readonly replacedEdits = new Map<string, TestApp[]>();
  /** The phone that made each edit, until a user chooses that edit in a conflict. */
  private readonly authors = new Map<string, TestApp>();
  private readonly lastColors = new Map<number, number>();
  private readonly delayedRequests: LoggedRequest[] = [];
  private memoCount = 0;

  constructor(
    private readonly random: Random,
    private readonly phones: TestApp[],
  ) {}

  async runStep() {
    const phone = this.random.pickValue(this.phones);
    const steps = [
      () => this.editEntry(phone),
      () => this.editEntry(phone),
      () => this.editEntry(phone),
      () => this.syncPhone(phone, 'import'),
      () => this.exportWithFault(phone),
      () => this.exportWithFault(phone),
      () => this.deliverDelayedRequest(phone),
      () =>
        this.random.nextBoolean(0.3)
          ? phone.restart()
          : this.syncPhone(phone, 'export'),
    ];
    await this.random.pickValue(steps)();
  }

  syncPhone(
    phone: TestApp,
    direction: 'import' | 'export',
    cancelProbability = 0.15,
  ) {
    return runSync(phone, direction, ({ conflicts }) => {
      const conflictsWithOwnExport = conflicts.filter(
        ({ circleId, base, remote }) =>
          remote.colorIndex !== base.colorIndex &&
          this.authors.get(getEditId(circleId, remote.colorIndex)) === phone,
      );
      expect(conflictsWithOwnExport).toEqual([]);
      if (this.random.nextBoolean(cancelProbability)) {
        return null;
      }
      const choice = this.random.pickValue([
        'keepLocal',
        'takeRemote',
      ] as const);
      conflicts.forEach(conflict => this.recordChoice(conflict, choice));
      return choice;
    });
  }

  /** A live edit is on a phone or on the server. A memo outside the checklist is only on its phone. */
  private findLostEdits() {
    const entries = this.phones.flatMap(phone => [
      ...phone.stores.checklist.getState().entries.values(),
      ...phone.server.getChecklist(phone.edition.editionId).entries,
    ]);
    const storedEdits = entries.flatMap(entry =>
      FIELDS.map(field => getEditId(entry.circleId, entry[field])),
    );
    return [...this.liveEdits].filter(editId => !storedEdits.includes(editId));
  }

  /** Returns the colors that came back to a phone on which they were replaced. */
  private findRevivedEdits() {
    return this.phones.flatMap(phone =>
      getLocalRows(phone)
        .map(([circleId, colorIndex]) => getEditId(circleId, colorIndex))
        .filter(editId => this.replacedEdits.get(editId)?.includes(phone)),
    );
  }

  expectNoLostOrRevivedEdit() {
    expect(this.findLostEdits()).toEqual([]);
    expect(this.findRevivedEdits()).toEqual([]);
  }

  private async editEntry(phone: TestApp) {
    const circleId = this.random.pickValue(CIRCLE_IDS);
    const entry = getEntry(phone, circleId);
    const colorIndex = (this.lastColors.get(circleId) ?? 0) + 1;
    const kind = this.random.pickValue([
      'color',
      'memo',
      entry?.colorIndex ? 'removal' : 'color',
    ]);
    if (kind === 'color' && colorIndex <= 9) {
      this.lastColors.set(circleId, colorIndex);
      this.recordEdit(phone, circleId, entry?.colorIndex, colorIndex);
      await addCircle(phone, circleId, colorIndex as ColorIndex);
    } else if (kind === 'removal') {
      FIELDS.forEach(field =>
        this.recordEdit(phone, circleId, entry?.[field], null),
      );
      await phone.stores.checklist
        .getState()
        .removeEntry(await findReference(phone, circleId));
    } else {
      const memo = `memo ${++this.memoCount}`;
      this.recordEdit(phone, circleId, entry?.memo, memo);
      await saveMemo(phone, circleId, memo);
    }
  }

  private async exportWithFault(phone: TestApp) {
    const { server } = phone;
    const otherPhone = this.random.pickValue(
      this.phones.filter(other => other !== phone),
    );
    const requestCount = getExportRequests(phone).length;
    const runDuringPut = (run: () => unknown) =>
      server.injectFault({ type: 'callback', run }, PUT_CHECKLIST);
    const injections = [
      () => server.injectFault({ type: 'lostReply' }, PUT_CHECKLIST),
      () => server.injectFault({ type: 'lostReply' }, PUT_CHECKLIST),
      () => server.injectFault({ type: 'lostRequest' }, PUT_CHECKLIST),
      () => server.injectFault({ type: 'lostRequest' }, PUT_CHECKLIST),
      () => server.injectFault({ type: 'lostReply' }, GET_CHECKLIST),
      () => runDuringPut(() => this.editEntry(phone)),
      () => runDuringPut(() => this.syncPhone(otherPhone, 'export')),
      () => runDuringPut(() => this.deliverDelayedRequest(phone)),
    ];
    this.random.pickValue(injections)();
    const { failure } = await this.syncPhone(phone, 'export');
    server.clearFaults();
    expect([null, 'offline']).toContain(failure);
    if (failure) {
      this.delayedRequests.push(
        ...getExportRequests(phone).slice(requestCount),
      );
    }
  }

  private async deliverDelayedRequest(phone: TestApp) {
    if (this.delayedRequests.length > 0) {
      await deliverLateRequest(
        phone,
        this.random.pickValue(this.delayedRequests.slice(-3)),
      );
    }
  }

  private recordEdit(
    phone: TestApp,
    circleId: number,
    previous: number | string | null | undefined,
    next: number | string | null,
  ) {
    const editId = getEditId(circleId, previous);
    this.liveEdits.delete(editId);
    this.replacedEdits.set(editId, [
      ...(this.replacedEdits.get(editId) ?? []),
      phone,
    ]);
    if (next !== null) {
      this.liveEdits.add(getEditId(circleId, next));
      this.authors.set(getEditId(circleId, next), phone);
    }
  }

  private recordChoice(
    { circleId, local, remote }: EntryVersions,
    choice: ConflictChoice,
  ) {
    const [chosen, dropped] =
      choice === 'keepLocal' ? [local, remote] : [remote, local];
    for (const field of FIELDS) {
      this.replacedEdits.delete(getEditId(circleId, chosen[field]));
      this.authors.delete(getEditId(circleId, chosen[field]));
      if (dropped[field] !== chosen[field]) {
        this.liveEdits.delete(getEditId(circleId, dropped[field]));
      }
    }
  }
}

it.each(SEEDS)(
  'converges without losing or reviving an edit, seed %i',
  async seed => {
    const firstPhone = await startSyncApp();
    const phones = [firstPhone, await startSecondPhone(firstPhone)];
    const simulation = new Simulation(new Random(seed), phones);

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await simulation.runStep();
      simulation.expectNoLostOrRevivedEdit();
    }
    for (const phone of [...phones, ...phones]) {
      await simulation.syncPhone(phone, 'export', 0);
    }

    const remoteRows = getRemoteRows(firstPhone);
    expect(phones.map(getLocalRows)).toEqual([remoteRows, remoteRows]);
    expect(await Promise.all(phones.map(countUnexportedChanges))).toEqual([
      0, 0,
    ]);
    simulation.expectNoLostOrRevivedEdit();
  },
);
