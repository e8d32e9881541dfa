import type {
  PullRequest,
  PullResponse,
  PushResponse,
  PushRow,
  SyncDocument,
} from '../src/protocol/sync-schema';
import type { AuthService } from '../src/services/auth-service';
import type { SyncService } from '../src/services/sync-service';

type StoredRow = { sequence: number; document: SyncDocument };

/** The server's sync protocol on an in-memory table. */
export class FakeSyncService implements SyncService {
  /** Ordered by sequence. */
  private rows: StoredRow[] = [];
  /** Starts above every checkpoint that the app stored before a reload emptied `rows`. */
  private lastSequence = Date.now();

  constructor(private readonly auth: AuthService) {}

  deleteProjects(ownerId: string): void {
    this.rows = this.rows.filter(({ document }) => document.ownerId !== ownerId);
  }

  async pullProjects(token: string, { checkpoint, batchSize }: PullRequest): Promise<PullResponse> {
    const { id: ownerId } = await this.auth.getUser(token);
    const minSequence = checkpoint?.sequence ?? 0;
    const rows = this.rows
      .filter(({ sequence, document }) => document.ownerId === ownerId && sequence > minSequence)
      .slice(0, batchSize);
    return {
      documents: rows.map((row) => row.document),
      checkpoint: { sequence: rows.at(-1)?.sequence ?? minSequence },
    };
  }

  async pushProjects(token: string, pushRows: PushRow[]): Promise<PushResponse> {
    const { id: ownerId } = await this.auth.getUser(token);
    const conflicts: SyncDocument[] = [];
    for (const { assumedRevisionId, document } of pushRows) {
      const stored = this.rows.find(
        (row) => row.document.ownerId === ownerId && row.document.id === document.id,
      )?.document;
      if (!stored || stored.revisionId === assumedRevisionId) {
        this.rows = this.rows.filter((row) => row.document !== stored);
        this.rows.push({ sequence: ++this.lastSequence, document: { ...document, ownerId } });
      } else if (stored.revisionId !== document.revisionId) {
        conflicts.push(stored);
      }
    }
    return { conflicts };
  }
}
