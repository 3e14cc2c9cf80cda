import { randomUUID } from 'node:crypto';

import type { components } from '@/api/generated';

type Schemas = components['schemas'];
type ChecklistEntry = Schemas['ChecklistEntryResponse'];

const SAMPLE_EDITION_ID = 'E101';

/** Reads and writes the sample edition as another phone of the same account would. */
export class ApiClient {
  constructor(
    private readonly apiUrl: string,
    private readonly accessToken: string,
  ) {}

  async getArchive(kind: 'data' | 'items'): Promise<Uint8Array> {
    const response = await this.request('GET', kind);
    return new Uint8Array(await response.arrayBuffer());
  }

  async getChecklist(): Promise<ChecklistEntry[]> {
    const response = await this.request('GET', 'checklist');
    return (await response.json()) as ChecklistEntry[];
  }

  async replaceChecklist(
    entries: { circleId: number; colorIndex: number; memo?: string }[],
  ): Promise<void> {
    const { headers } = await this.request('GET', 'checklist');
    const updatedAt = new Date().toISOString();
    await this.request(
      'PUT',
      'checklist',
      {
        'Content-Type': 'application/json',
        'If-Match': headers.get('ETag') ?? '',
        'X-Export-Id': randomUUID(),
      },
      JSON.stringify(entries.map(entry => ({ memo: '', updatedAt, ...entry }))),
    );
  }

  private async request(
    method: string,
    resource: string,
    headers?: Record<string, string>,
    body?: string,
  ): Promise<Response> {
    const url = `${this.apiUrl}/editions/${SAMPLE_EDITION_ID}/${resource}`;
    const response = await fetch(url, {
      method,
      headers: { Authorization: `Bearer ${this.accessToken}`, ...headers },
      body,
    });
    if (!response.ok) {
      throw new Error(`${method} ${url} returned ${response.status}`);
    }
    return response;
  }
}
