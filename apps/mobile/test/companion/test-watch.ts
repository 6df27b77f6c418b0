import { watchSnapshotSchema, type WatchSnapshot } from '@tracker/core';
import type { FakeWatchLink } from '../../dev/fakes/watch-link';
import { act } from '@testing-library/react-native';
import { advanceTime } from '../user-actions';

/** The watch's end of the protocol. Every message is delivered twice, as both of its transports can do. */
export class TestWatch {
  snapshot!: WatchSnapshot;
  outbox: { id: string }[] = [];
  private isInRange = true;
  private readonly sentMessages: string[] = [];

  constructor(private readonly link: FakeWatchLink) {
    link.installWatchApp((json) => {
      if (!this.isInRange) return;
      this.snapshot = watchSnapshotSchema.parse(JSON.parse(json));
      const acknowledgedCount = this.outbox.findIndex(({ id }) => id === this.snapshot.lastCommandId) + 1;
      this.outbox = this.outbox.slice(acknowledgedCount);
    });
  }

  get upcomingSets() {
    return this.snapshot.strength!.upcomingSets;
  }

  async sendCommand(type: string, fields = {}) {
    const sessionId = (this.snapshot.strength ?? this.snapshot.cardio)?.sessionId;
    const command = { id: crypto.randomUUID(), issuedAt: Date.now(), type, sessionId, ...fields };
    this.outbox.push(command);
    const json = JSON.stringify({ commands: this.outbox });
    this.sentMessages.push(json);
    if (this.isInRange) await this.deliverMessages([json, json]);
  }

  async startOption(title: string) {
    const { plan, strength, cardio } = this.snapshot.menu!;
    const option = [plan, ...strength, ...cardio].find((candidate) => candidate?.title === title);
    await this.sendCommand('start', { optionId: option!.id });
  }

  /** Logs the set at `index` of the last snapshot, with the values that the watch shows for it. */
  async logSet(index = 0, changes = {}) {
    const { id, unit, weight, reps, durationSec } = this.upcomingSets[index]!;
    await this.sendCommand('logSet', { setId: id, unit, weight, reps, durationSec, ...changes });
  }

  async sendHeartRate(heartRateBpm: number) {
    await this.deliverMessages([JSON.stringify({ commands: [], heartRateBpm })]);
  }

  leaveRange() {
    this.isInRange = false;
  }

  /** Returns into range and delivers every message so far again, newest first. */
  async redeliverMessages() {
    this.isInRange = true;
    await this.deliverMessages([...this.sentMessages].reverse());
  }

  private async deliverMessages(messages: string[]) {
    act(() => messages.forEach((json) => this.link.sendMessage(json)));
    await advanceTime();
  }
}

export async function connectWatch(link: FakeWatchLink) {
  const watch = new TestWatch(link);
  await advanceTime();
  return watch;
}
