import type { Body } from "./Body";

/** The tray's inside, centred on the origin. Its walls hold at any height. */
export type Tray = { halfWidth: number; halfDepth: number };

const FLOOR_BOUNCE = 0.6;
const WALL_BOUNCE = 0.7;
const DICE_BOUNCE = 0.5;
const FRICTION = 0.55;

/** Slower impacts do not bounce, so that a die can lie still. */
const LEAST_BOUNCING_SPEED = 1.5;
const TOUCHING = 0.015;

/** The gap that dice keep from each other. */
const CLEARANCE = 0.04;
/** Dice that overlap part by at most this much in a step, so that none seems to jump. */
const FASTEST_PARTING = 0.12;
/** A harder knock than this sets a die that was settling tumbling again. */
const WAKING_SPEED = 2.5;

function rubFloor(body: Body, at: number, pressure: number): void {
  const alongX = body.speedAt(at, 1, 0, 0);
  const alongZ = body.speedAt(at, 0, 0, 1);
  const slide = Math.sqrt(alongX * alongX + alongZ * alongZ);
  if (slide === 0) return;
  const tx = alongX / slide;
  const tz = alongZ / slide;
  const grip = Math.min(slide / body.easeAt(at, tx, 0, tz), FRICTION * pressure);
  body.push(at, -tx * grip, 0, -tz * grip);
}

/** Lifts the die out of the floor and bounces each corner that touches. Tells whether any does. */
export function meetFloor(body: Body): boolean {
  if (body.y > body.solid.radius + TOUCHING) return false;
  const depth = body.reach(0, -1, 0);
  if (body.y > depth + TOUCHING) return false;
  body.y = Math.max(body.y, depth);

  const { points } = body;
  const floor = TOUCHING - body.y;
  for (let at = 0; at < points.length; at += 3) {
    if (points[at + 1] > floor) continue;
    const falling = body.speedAt(at, 0, -1, 0);
    if (falling <= 0) continue;
    const bounce = falling > LEAST_BOUNCING_SPEED ? FLOOR_BOUNCE : 0;
    const pressure = ((1 + bounce) * falling) / body.easeAt(at, 0, 1, 0);
    body.push(at, 0, pressure, 0);
    rubFloor(body, at, pressure);
  }
  return true;
}

/** The wall faces along -n, and is `room` from the die's centre. */
function meetWall(body: Body, nx: number, nz: number, room: number): void {
  if (room >= body.solid.radius) return;
  const overlap = body.reach(nx, 0, nz) - room;
  if (overlap <= 0) return;
  body.x -= nx * overlap;
  body.z -= nz * overlap;
  const closing = body.speedAt(body.farthest, nx, 0, nz);
  if (closing <= 0 || body.phase !== "tumbling") return;
  const impulse = ((1 + WALL_BOUNCE) * closing) / body.easeAt(body.farthest, nx, 0, nz);
  body.push(body.farthest, -nx * impulse, 0, -nz * impulse);
}

export function meetWalls(body: Body, { halfWidth, halfDepth }: Tray): void {
  meetWall(body, body.x < 0 ? -1 : 1, 0, halfWidth - Math.abs(body.x));
  meetWall(body, 0, body.z < 0 ? -1 : 1, halfDepth - Math.abs(body.z));
}

/**
 * Measures two dice, by their true shapes, along the level line between their centres. A gap there
 * proves that they are apart, and a level push never leaves one lying on the other.
 * Tells whether they were too close to be left so.
 */
export function meetDie(a: Body, b: Body, mayWake: boolean): boolean {
  const dx = b.x - a.x;
  const dz = b.z - a.z;
  const distance = Math.sqrt(dx * dx + dz * dz);
  const nx = distance > 0 ? dx / distance : 1;
  const nz = distance > 0 ? dz / distance : 0;
  if (Math.abs(b.y - a.y) > a.solid.radius + b.solid.radius) return false;
  const overlap = a.reach(nx, 0, nz) + b.reach(-nx, 0, -nz) + CLEARANCE - distance;
  if (overlap <= 0) return false;

  const share = Math.min(overlap, FASTEST_PARTING) / 2;
  a.x -= nx * share;
  a.z -= nz * share;
  b.x += nx * share;
  b.z += nz * share;

  const closing = a.speedAt(a.farthest, nx, 0, nz) - b.speedAt(b.farthest, nx, 0, nz);
  if (closing > 0) {
    const ease = a.easeAt(a.farthest, nx, 0, nz) + b.easeAt(b.farthest, nx, 0, nz);
    const impulse = ((1 + DICE_BOUNCE) * closing) / ease;
    if (mayWake && closing > WAKING_SPEED) a.phase = b.phase = "tumbling";
    if (a.phase === "tumbling") a.push(a.farthest, -nx * impulse, 0, -nz * impulse);
    if (b.phase === "tumbling") b.push(b.farthest, nx * impulse, 0, nz * impulse);
  }
  return overlap > CLEARANCE / 2;
}
