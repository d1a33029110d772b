// Every random choice of a simulation, from one seed.
import { createHash } from 'node:crypto';

export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string) {}

  private roll() {
    return createHash('md5').update(`${this.seed} ${this.rolls++}`).digest();
  }

  fraction() {
    return this.roll().readUInt32BE() / 2 ** 32;
  }

  chance(probability: number) {
    return this.fraction() < probability;
  }

  between(lowest: number, highest: number) {
    return lowest + Math.floor(this.fraction() * (highest - lowest + 1));
  }

  pick<Item>(items: readonly Item[]) {
    return items[this.between(0, items.length - 1)];
  }

  uuid() {
    return this.roll()
      .toString('hex')
      .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
  }
}
