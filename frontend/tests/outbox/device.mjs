// A device for the real outbox to run on, with a disk, a clock and a life that a test controls.
import { randomUUID } from 'node:crypto';
import { createOutbox } from '../../src/outbox/outbox.js';
import { createLocks } from '../../src/utils/locks.js';

const never = () => new Promise(() => {});

export function createDevice() {
  const disk = new Map();
  let time = Date.parse('2030-01-01');
  let life;

  const device = {
    disk,
    isDiskFull: false,
    /** The app dies instead of making the write that takes this below zero. */
    writesUntilKill: Infinity,
    now: () => time,
    isAlive: () => life.isAlive,
  };

  /** Begins a new run of the app. All that the last one had under way stops where it is. */
  device.restart = () => {
    life?.end();
    device.writesUntilKill = Infinity;
    const born = { isAlive: true, timers: new Set(), tabs: [], withLock: createLocks() };
    born.ended = new Promise((resolve) => {
      born.end = () => {
        born.isAlive = false;
        resolve();
      };
    });
    life = born;
  };

  /** Opens a user's outbox in one more tab of the present run. */
  device.open = (userId, link) => {
    const own = life;
    const whileAlive =
      (work) =>
      (...args) =>
        own.isAlive ? work(...args) : never();
    const writing = (work) =>
      whileAlive(async (...args) => {
        if (device.writesUntilKill-- > 0) return work(...args);
        own.end();
        return never();
      });

    const storage = {
      get: whileAlive(async (key) => JSON.parse(disk.get(key) ?? null)),
      entries: whileAlive(async (prefix) =>
        [...disk].filter(([key]) => key.startsWith(prefix)).map(([key, json]) => [key, JSON.parse(json)]),
      ),
      set: writing((key, value) => {
        if (device.isDiskFull) throw new Error('database or disk is full');
        disk.set(key, JSON.stringify(value));
      }),
      remove: writing((key) => disk.delete(key)),
    };

    function after(delay, work) {
      const timer = { at: time + delay, work };
      own.timers.add(timer);
      return () => own.timers.delete(timer);
    }

    const outbox = createOutbox({
      userId,
      storage,
      link: { ...link, send: whileAlive(link.send), upload: whileAlive(link.upload) },
      clock: { now: device.now, serverNow: () => new Date(time), after },
      withLock: own.withLock,
      newId: randomUUID,
      onWrite() {},
      onSent() {},
    });
    own.tabs.push(outbox);
    return outbox;
  };

  /** The outcome of `work`, or undefined when the app dies first. */
  device.unlessKilled = (work) => Promise.race([work, life.ended]);

  /** Waits until every tab has sent all that it can for now. */
  device.settle = () => device.unlessKilled(Promise.all(life.tabs.map((tab) => tab.refresh())));

  device.passTime = async (duration) => {
    const end = time + duration;
    await device.settle();
    while (life.isAlive) {
      const [next] = [...life.timers].sort((one, other) => one.at - other.at);
      if (!next || next.at > end) break;
      life.timers.delete(next);
      time = Math.max(time, next.at);
      await device.unlessKilled(next.work());
    }
    time = end;
  };

  device.restart();
  return device;
}
