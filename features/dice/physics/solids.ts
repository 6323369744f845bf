import { cross, dot, lengthOf, minus, plus, times, unit, type Vector } from "./vector";

export type SolidSides = 4 | 6 | 8 | 10 | 12 | 20;

export type Face = {
  normal: Vector;
  centre: Vector;
  /** Anticlockwise from outside, starting at the corner farthest from the centre. */
  corners: Vector[];
};

/** A convex die, centred on its centre of mass. */
export type Solid = { sides: SolidSides; radius: number; vertices: Vector[]; faces: Face[] };

const PHI = (1 + Math.sqrt(5)) / 2;
const EPSILON = 1e-6;

/** The point with every choice of signs. */
function mirrored([x, y, z]: Vector): Vector[] {
  const signs = (value: number): number[] => (value === 0 ? [0] : [value, -value]);
  return signs(x).flatMap((a) => signs(y).flatMap((b) => signs(z).map((c): Vector => [a, b, c])));
}

function cycled(point: Vector): Vector[] {
  return mirrored(point).flatMap(([x, y, z]): Vector[] => [
    [x, y, z],
    [y, z, x],
    [z, x, y],
  ]);
}

/** A pentagonal trapezohedron. Its zigzag has the one height that makes each kite flat. */
function kiteVertices(): Vector[] {
  const step = Math.PI / 5;
  const zigzag = (1 - Math.cos(step)) / (1 + Math.cos(step));
  const belt = Array.from({ length: 10 }, (_, at): Vector => [
    Math.cos(at * step),
    at % 2 ? zigzag : -zigzag,
    Math.sin(at * step),
  ]);
  return [...belt, ...mirrored([0, 1, 0])];
}

/** Each die's corners at any scale, and a radius that makes the set look of one size. */
const OUTLINES: Record<SolidSides, [points: Vector[], radius: number]> = {
  4: [mirrored([1, 1, 1]).filter(([x, y, z]) => x * y * z > 0), 1],
  6: [mirrored([1, 1, 1]), 0.82],
  8: [cycled([1, 0, 0]), 0.82],
  10: [kiteVertices(), 0.8],
  12: [[...mirrored([1, 1, 1]), ...cycled([0, 1 / PHI, PHI])], 0.76],
  20: [cycled([0, 1, PHI]), 0.84],
};

function faceThrough(normal: Vector, points: readonly Vector[]): Face {
  const centre = times(points.reduce(plus), 1 / points.length);
  const reach = (point: Vector): number => lengthOf(minus(point, centre));
  const first = minus(
    points.reduce((a, b) => (reach(b) > reach(a) + EPSILON ? b : a)),
    centre,
  );
  const angle = (point: Vector): number => {
    const spoke = minus(point, centre);
    const turn = Math.atan2(dot(normal, cross(first, spoke)), dot(first, spoke));
    return turn < -EPSILON ? turn + 2 * Math.PI : turn;
  };
  return { normal, centre, corners: [...points].sort((a, b) => angle(a) - angle(b)) };
}

/** A plane through three vertices is a face if no vertex lies beyond it. */
function facesOf(vertices: readonly Vector[]): Face[] {
  const faces: Face[] = [];
  vertices.forEach((a, first) =>
    vertices.slice(first + 1).forEach((b, second, later) => {
      for (const c of later.slice(second + 1)) {
        const across = unit(cross(minus(b, a), minus(c, a)));
        const normal = dot(across, a) < 0 ? times(across, -1) : across;
        const height = dot(normal, a);
        if (vertices.some((vertex) => dot(normal, vertex) > height + EPSILON)) continue;
        if (faces.some((face) => dot(face.normal, normal) > 1 - EPSILON)) continue;
        faces.push(
          faceThrough(
            normal,
            vertices.filter((vertex) => dot(normal, vertex) > height - EPSILON),
          ),
        );
      }
    }),
  );
  return faces;
}

const solids = new Map<SolidSides, Solid>();

export function solidOf(sides: SolidSides): Solid {
  const known = solids.get(sides);
  if (known) return known;
  const [points, radius] = OUTLINES[sides];
  const vertices = points.map((point) => times(point, radius / lengthOf(points[0])));
  const solid = { sides, radius, vertices, faces: facesOf(vertices) };
  solids.set(sides, solid);
  return solid;
}
