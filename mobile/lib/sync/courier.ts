// Keeps one replica in step with the server: sends its queue in order, then fetches what it has missed.
// One request is under way at a time, and only the server's verdict on a change takes it off the queue.
import type { JoinReply } from '@carryover/core/protocol/joining';
import { PROBLEMS, type Problem } from '@carryover/core/protocol/problem';
import type { ChangeResult, ChangesReply, RoundReply } from '@carryover/core/protocol/rounds';
import { seatOf } from '@carryover/core/round/access';
import { type ApiError, garbled, isRefusal, unreachable } from '../api/errors';
import type { Method } from '../api/http';
import { passOf } from '../session/session';
import { Backoff } from './backoff';
import { Inbox } from './inbox';
import type { Parts } from './parts';
import type { Cancel } from './ports';
import { idOf, type QueuedChange, type Replica, type ReplicaId, withChanges } from './replica';

/** Small enough to get through on one bar of signal before the deadline. */
const BATCH_SIZE = 100;
/** An event can trail its acknowledgement, or the event after it. */
const EVENT_PATIENCE_MS = 500;

/** A guest cannot sign in again, so a rejected token ends their queue, but only if it goes on being rejected. */
const GUEST_GRACE_MS = 10 * 60_000;

const isMalformed = (error: unknown): error is ApiError =>
  isRefusal(error) && (error.status === 400 || error.status === 413);

const isFinal = (error: unknown): boolean =>
  isRefusal(error) && error.status !== null && error.status < 500 && error.status !== 429;

export class Courier {
  readonly inbox: Inbox;
  private readonly backoff: Backoff;
  private running: Promise<unknown> | null = null;
  private stopped = false;
  private stale = false;
  private announced = -1;
  private arrived = false;
  private rejectedSince: number | null = null;
  private batchSize = BATCH_SIZE;
  private request: AbortController | null = null;
  private cancelPatience: Cancel | null = null;

  constructor(
    private readonly id: ReplicaId,
    private readonly parts: Parts,
  ) {
    this.inbox = new Inbox(id, parts);
    this.backoff = new Backoff(parts.ports);
  }

  private get replica(): Replica {
    return this.parts.replicas.get(this.id);
  }

  /** Does whatever there is to do, unless it is waiting after a failure. */
  nudge(): void {
    if (!this.backoff.waiting) this.running ??= this.run();
  }

  hurry(): void {
    this.backoff.reset();
    this.nudge();
  }

  markStale(): void {
    this.stale = true;
    this.nudge();
  }

  /** The server has said which revision it is at. A snapshot that is on its way may already cover it. */
  hear(revision: number): void {
    this.announced = revision;
    this.stale ||= revision < this.inbox.revision;
    this.nudge();
  }

  /** The player is looking at the round, so their seat should show as joined. */
  arrive(): void {
    this.arrived = true;
    this.nudge();
  }

  /** Resolves once the queue is sent and the round is fresh, or rejects with the reason why not. */
  async catchUp(): Promise<void> {
    await this.running;
    this.stale = true;
    this.hurry();
    const failure = await this.running;
    if (failure) throw failure;
  }

  /** A request that left on a network which has since gone would only hold up the queue until its deadline. */
  abandonRequest(): void {
    this.request?.abort();
  }

  stop(): void {
    this.stopped = true;
    this.backoff.reset();
    this.cancelPatience?.();
  }

  /** Resolves to the failure that ended it, if any. */
  private async run(): Promise<unknown> {
    try {
      await this.parts.disk.flushed();
      for (let step = this.nextStep(); step; step = this.nextStep()) {
        await step();
        this.backoff.reset();
        this.rejectedSince = null;
      }
    } catch (failure) {
      if (!this.stopped) this.retryLater();
      return failure;
    } finally {
      this.running = null;
    }
  }

  private nextStep(): (() => Promise<void>) | null {
    const { inbox, parts, id } = this;
    if (this.stopped) return null;
    if (passOf(parts.sessions.current, id.actorId)?.use === 'adopting') return () => this.adopt();
    if (inbox.unanswered().length > 0) return () => this.send();
    const missedSome = this.announced > inbox.revision || (inbox.behind && !parts.link.carries(id));
    if (this.stale || missedSome) return () => this.fetchRound('GET', '');
    if (this.arrived && this.seatLooksEmpty()) return () => this.takeSeat();
    this.arrived = false;
    this.awaitEvents();
    return null;
  }

  private awaitEvents(): void {
    if (!this.inbox.behind) {
      this.cancelPatience?.();
      this.cancelPatience = null;
      return;
    }
    this.cancelPatience ??= this.parts.ports.clock.after(EVENT_PATIENCE_MS, () => {
      this.cancelPatience = null;
      if (this.inbox.behind) this.markStale();
    });
  }

  private retryLater(): void {
    const { replica } = this;
    if (!replica.shown && !replica.absence) this.parts.replicas.put({ ...replica, absence: 'unreachable' });
    this.backoff.retryLater(() => this.nudge());
  }

  private async send(): Promise<void> {
    const { link, disk, serverClock } = this.parts;
    await link.settled();
    const queue = this.inbox.unanswered().slice(0, this.batchSize);
    await disk.flushed();
    if (this.stopped || queue.length === 0) return;
    const overSocket = link.carries(this.id) ? await link.send(serverClock.batchOf(queue)) : null;
    if (this.stopped) return;
    const results = overSocket ?? (await this.sendOverHttp(queue));
    if (this.stopped) return;
    this.inbox.takeResults(results);
    // A refusal usually means that the round is not as this phone thinks.
    if (results.some(({ error }) => error)) this.stale = true;
    if (this.inbox.unanswered().length === 0) this.batchSize = BATCH_SIZE;
  }

  private async sendOverHttp(queue: QueuedChange[]): Promise<ChangeResult[]> {
    const refuseAll = (error: Problem): ChangeResult[] =>
      queue.map((queued) => ({ changeId: idOf(queued), status: 'refused', revision: 0, error }));
    try {
      const { results } = await this.call<ChangesReply>(
        'POST',
        '/changes',
        this.parts.serverClock.batchOf(queue),
      );
      if (!results?.some(({ changeId }) => changeId === idOf(queue[0]))) throw garbled(null);
      return results;
    } catch (error) {
      const absence = this.absenceFrom(error);
      if (absence) return refuseAll(absence === 'gone' ? PROBLEMS.roundNotFound : PROBLEMS.notMember);
      if (!isMalformed(error)) throw error;
      // A refusal is for one change only, so the batch is halved until the one at fault goes alone.
      this.batchSize = Math.ceil(queue.length / 2);
      return queue.length === 1 ? refuseAll(error.problem) : [];
    }
  }

  private async fetchRound(method: Method, path: string): Promise<void> {
    const takeSnapshot = this.inbox.expectSnapshot();
    this.stale = false;
    this.announced = -1;
    try {
      const { round } = await this.call<RoundReply>(method, path, method === 'POST' ? {} : undefined);
      if (round?.id !== this.id.roundId) throw garbled(null);
      takeSnapshot(round);
    } catch (error) {
      const absence = this.absenceFrom(error);
      if (!absence) {
        this.stale = true;
        throw error;
      }
      this.inbox.takeAbsence(absence);
      // The account may be in the round even though its guest is not.
      if (this.parts.sessions.current.user) this.parts.sessions.setPassUse(this.id.actorId, 'retired');
    }
  }

  private seatLooksEmpty(): boolean {
    const { confirmed } = this.replica;
    const seat =
      confirmed && confirmed.status !== 'finished' ? seatOf(confirmed, this.id.actorId) : undefined;
    return seat !== undefined && (seat.holderId === null || seat.away === true);
  }

  private async takeSeat(): Promise<void> {
    await this.fetchRound('POST', '/open');
    this.arrived = false;
  }

  /** If the account cannot have the seat, as when it has one already, the phone stays that guest. */
  private async adopt(): Promise<void> {
    const { sessions, replicas } = this.parts;
    const { actorId: guestId, roundId } = this.id;
    const { user, tokens } = sessions.current;
    if (user === null) throw unreachable();
    try {
      const { round } = await this.call<JoinReply>(
        'POST',
        '/adopt',
        { guestToken: tokens[guestId] },
        user.id,
      );
      if (round?.id !== roundId) throw garbled(null);
      const { pending, refused, openedAt } = this.replica;
      const account = {
        ...replicas.get({ actorId: user.id, roundId }),
        confirmed: round,
        absence: null,
        openedAt,
      };
      replicas.put(withChanges(account, [...pending, ...refused]));
      // Emptied before its pass goes and dropped after, so that the screen always has a round to show.
      replicas.put({ ...this.replica, confirmed: null, pending: [], refused: [] });
      this.parts.news.listChanged.emit();
      await sessions.removePass(guestId);
      replicas.drop(this.id);
    } catch (error) {
      if (this.stopped || !isFinal(error)) throw error;
      sessions.setPassUse(guestId, 'current');
    }
  }

  private absenceFrom(error: unknown): 'gone' | 'notMember' | null {
    if (this.stopped) return null;
    if (isRefusal(error, PROBLEMS.roundNotFound.key)) return 'gone';
    if (isRefusal(error, PROBLEMS.notMember.key)) return 'notMember';
    if (!isRefusal(error, PROBLEMS.sessionRejected.key)) return null;
    const now = this.parts.ports.clock.now();
    this.rejectedSince ??= now;
    return this.replica.pending.length === 0 || now - this.rejectedSince > GUEST_GRACE_MS
      ? 'notMember'
      : null;
  }

  /** A reply that comes after its user has signed out is thrown away. */
  private async call<Reply>(
    method: Method,
    path: string,
    body?: object,
    as = this.id.actorId,
  ): Promise<Reply> {
    const url = `/rounds/${encodeURIComponent(this.id.roundId)}${path}`;
    this.request = new AbortController();
    const { signal } = this.request;
    const reply = await this.parts.sessions.requestAs<Reply>(as, method, url, { body, signal });
    if (this.stopped) throw unreachable();
    return reply;
  }
}
