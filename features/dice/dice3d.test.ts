import { Triangle, Vector3 } from "three";

import { DIE_SIDES } from "@/core/dice";
import { uniformBelow } from "@/core/random";
import { seededWords } from "@/testing/words";
import { paletteFor } from "@/theme/palette";

import { solidOf } from "./physics/solids";
import { MOST_STEPS, POSE_SIZE } from "./physics/throw";
import { piecesOf } from "./pieces";
import { trianglesOf } from "./renderer/glyphs";
import { createTrayScene } from "./renderer/trayScene";
import { stage } from "./staging";

const tray = createTrayScene(paletteFor("#F2CD5C", "dark"));
const TWO_DEGREES = Math.cos((2 * Math.PI) / 180);

/** Throws the dice, and gives their meshes as rendered at a step: the last, unless told. */
function thrown(dice, seed, aspect = 1.15, step) {
  const staging = stage(seededWords(seed), dice, aspect);
  tray.setThrow(staging.pieces, staging.thrown);
  tray.showStep(step ?? staging.thrown.steps - 1, aspect);
  tray.scene.updateMatrixWorld(true);
  const bodies = tray.scene.children
    .filter(({ name }) => name === "die")
    .map((die) => die.children[0]);
  return { ...staging, bodies };
}

function trianglesIn({ geometry }) {
  const { position } = geometry.attributes;
  geometry.userData.triangles ??= Array.from({ length: position.count / 3 }, (_, at) => {
    const triangle = new Triangle().setFromAttributeAndIndices(
      position,
      3 * at,
      3 * at + 1,
      3 * at + 2,
    );
    return {
      triangle,
      normal: triangle.getNormal(new Vector3()),
      middle: triangle.getMidpoint(new Vector3()),
    };
  });
  return geometry.userData.triangles;
}

/** A mark of a shape that no move, turn or stretch changes: each triangle's share of its area. */
function signature(triangles) {
  const areas = triangles.map((triangle) => triangle.getArea());
  const total = areas.reduce((sum, area) => sum + area, 0);
  return areas.map((area) => area / total);
}

const ALPHABET = [
  ...Array.from({ length: 21 }, (_, n) => `${n}`),
  "00",
  "30",
  "40",
  "50",
  "60",
  "70",
  "80",
  "90",
].map((numeral) => {
  const points = trianglesOf(numeral).map(([x, y]) => new Vector3(x, y, 0));
  const triangles = Array.from(
    { length: points.length / 3 },
    (_, at) => new Triangle(...points.slice(3 * at, 3 * at + 3)),
  );
  return { numeral, shares: signature(triangles), spread: spreadOf(triangles) };
});

/** A ratio of areas across the numeral, which tells a 6 from a 9 by where its underline is. */
function spreadOf(triangles) {
  const at = (share) => triangles[Math.floor((triangles.length - 1) * share)].a;
  const area = (a, b, c) => new Triangle(at(a), at(b), at(c)).getArea();
  return area(0, 0.1, 1) / (area(0, 0.1, 1) + area(0.05, 0.25, 0.45));
}

/** Reads triangles as a numeral from their geometry alone. */
function read(triangles) {
  const shares = signature(triangles);
  const matches = ALPHABET.filter(
    (glyph) =>
      glyph.shares.length === shares.length &&
      glyph.shares.every((share, at) => Math.abs(share - shares[at]) < 2e-5) &&
      Math.abs(glyph.spread - spreadOf(triangles)) < 1e-3,
  );
  return matches.map(({ numeral }) => numeral).join(" or ");
}

const upIn = (mesh) => new Vector3(0, 1, 0).transformDirection(mesh.matrixWorld.clone().invert());

/** The numeral on the top face or, on a D4, the one at the top corner of each face that shows. */
function numeralsOnTop(body, { sides, faces }) {
  const up = upIn(body);
  const print = trianglesIn(body.children[0]);
  const groups =
    sides === 4
      ? faces
          .map(({ normal }) => new Vector3(...normal))
          .filter((normal) => normal.dot(up) > 0)
          .map((face) =>
            print.filter(({ normal, middle }) => normal.dot(face) > 0.99 && middle.dot(up) > 0.2),
          )
      : [print.filter(({ normal }) => normal.dot(up) > TWO_DEGREES)];
  return groups.map((group) => read(group.map(({ triangle }) => triangle)));
}

const cornersOf = (body, solid) =>
  solid.vertices.map((vertex) => body.localToWorld(new Vector3(...vertex)));

function areApart(a, b) {
  const axis = b.centre.clone().sub(a.centre).setY(0);
  const along = ({ corners }) => corners.map((corner) => corner.dot(axis));
  return Math.max(...along(a)) < Math.min(...along(b));
}

function faultsOf({ pieces, thrown: { tray: walls, steps }, bodies }) {
  const faults = steps <= MOST_STEPS ? [] : ["never came to rest"];
  const placed = bodies.map((body, at) => ({
    centre: body.getWorldPosition(new Vector3()),
    corners: cornersOf(body, pieces[at].solid),
  }));
  pieces.forEach(({ solid, shows }, at) => {
    const seen = numeralsOnTop(bodies[at], solid);
    const { corners } = placed[at];
    const down = upIn(bodies[at]).negate();
    if (
      seen.join() !==
      Array(solid.sides === 4 ? 3 : 1)
        .fill(shows)
        .join()
    )
      faults.push(`shows ${seen}, not ${shows}`);
    if (!solid.faces.some(({ normal }) => down.dot(new Vector3(...normal)) > TWO_DEGREES))
      faults.push("leans");
    if (Math.abs(Math.min(...corners.map(({ y }) => y))) > 1e-3) faults.push("is off the floor");
    if (
      corners.some(
        ({ x, z }) => Math.abs(x) > walls.halfWidth + 1e-3 || Math.abs(z) > walls.halfDepth + 1e-3,
      )
    )
      faults.push("is in a wall");
    if (placed.slice(at + 1).some((other) => !areApart(placed[at], other)))
      faults.push("touches another");
  });
  return faults;
}

test.each([
  [4, 4, 3],
  [6, 8, 4],
  [8, 6, 3],
  [10, 12, 4],
  [12, 20, 5],
  [20, 12, 3],
])("a D%i has %i vertices and faces of %i corners", (sides, vertices, corners) => {
  const solid = solidOf(sides);
  expect(solid.vertices).toHaveLength(vertices);
  expect(solid.faces.map((face) => face.corners.length)).toEqual(Array(sides).fill(corners));
});

test.each(DIE_SIDES)("every value of a D%i ends on top", (sides) => {
  for (let value = 1; value <= sides; value++) {
    expect([value, faultsOf(thrown([{ sides, value }], value))]).toEqual([value, []]);
  }
});

test.each([
  [60, ["60", "0"]],
  [2, ["00", "2"]],
  [100, ["00", "0"]],
])("a D100 saved as %i shows %j", (value, numerals) => {
  const { bodies } = thrown([{ sides: 100, value }], 7);
  expect(bodies.flatMap((body) => numeralsOnTop(body, solidOf(10)))).toEqual(numerals);
});

test.each([1, 2, 3, 4])("the three visible faces of a D4 saved as %i agree", (value) => {
  const { bodies } = thrown([{ sides: 4, value }], 11);
  expect(numeralsOnTop(bodies[0], solidOf(4))).toEqual([`${value}`, `${value}`, `${value}`]);
});

test("1,000 throws of mixed dice rest flat, apart and in the tray, on their saved values", () => {
  const words = seededWords(1);
  for (let seed = 0; seed < 1000; seed++) {
    const dice = Array.from({ length: 1 + (seed % 12) }, () => {
      const sides = DIE_SIDES[uniformBelow(words, DIE_SIDES.length)];
      return { sides, value: 1 + uniformBelow(words, sides) };
    });
    const faults = faultsOf(thrown(dice, seed, 0.5 + uniformBelow(words, 150) / 100));
    expect([seed, faults]).toEqual([seed, []]);
  }
});

test.each([4, 6, 100])("twelve D%is fit", (sides) => {
  for (let seed = 0; seed < 30; seed++) {
    const dice = Array.from({ length: 12 }, (_, at) => ({
      sides,
      value: 1 + ((seed * 7 + at * 13) % sides),
    }));
    expect([seed, faultsOf(thrown(dice, seed, [0.5, 1.15, 2][seed % 3]))]).toEqual([seed, []]);
  }
});

test.each(DIE_SIDES)("steering a D%i changes nothing but its numerals", (sides) => {
  const outline = (value) => {
    const { bodies, pieces } = thrown([{ sides, value }], 3, 1, 20);
    return cornersOf(bodies[0], pieces[0].solid);
  };
  const [one, other] = [outline(1), outline(sides - 1)];
  expect(one.filter((corner) => other.some((twin) => twin.distanceTo(corner) < 1e-4))).toEqual(one);
});

test("a die falls, bounces and tumbles for one to three seconds, and never jumps", () => {
  const { poses, steps } = stage(seededWords(5), [{ sides: 6, value: 1 }], 1).thrown;
  const path = Array.from({ length: steps }, (_, step) =>
    new Vector3().fromArray(poses, step * POSE_SIZE),
  );
  const landing = path.findIndex(({ y }) => y < 0.85);
  expect(path[0].y).toBeGreaterThan(2);
  expect(path.slice(landing + 1).some(({ y }, at) => y > path[landing + at].y + 0.02)).toBe(true);
  expect(Math.max(...path.slice(1).map((point, at) => point.distanceTo(path[at])))).toBeLessThan(
    0.3,
  );
  expect(steps).toBeGreaterThan(60);
});

test("a D100 counts as two dice on the table", () => {
  expect(piecesOf(Array(12).fill({ sides: 100, value: 1 }))).toHaveLength(24);
});
