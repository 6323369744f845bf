import { BufferGeometry, Float32BufferAttribute } from "three";

import type { Face, Solid, SolidSides } from "../physics/solids";
import { cross, dot, minus, plus, times, unit, type Vector } from "../physics/vector";
import { oppositeFaces, readingsOf, type Piece } from "../pieces";
import { trianglesOf } from "./glyphs";

/** How far numerals float above their face, to be drawn over it. */
const LIFT = 0.006;

/** A numeral's height and width, and how far it sits from the face's centre towards its top. */
type Fit = { height: number; width: number; rise: number };

const FITS: Record<SolidSides, Fit> = {
  // Seen from above a D4's faces are steep, so its numerals are drawn tall.
  4: { height: 0.42, width: 0.3, rise: 0.39 },
  6: { height: 0.52, width: 0.52, rise: 0 },
  8: { height: 0.4, width: 0.4, rise: 0.01 },
  10: { height: 0.33, width: 0.3, rise: -0.02 },
  12: { height: 0.36, width: 0.35, rise: 0 },
  20: { height: 0.25, width: 0.235, rise: -0.02 },
};

/** The way up of a face's numeral: towards its first corner or, on a square, its first edge. */
export function topOf({ centre, corners }: Face, { sides }: Solid): Vector {
  return unit(minus(sides === 6 ? times(plus(corners[0], corners[1]), 0.5) : corners[0], centre));
}

function geometryOf(attributes: Record<string, [values: number[], size: number]>): BufferGeometry {
  const geometry = new BufferGeometry();
  for (const [name, [values, size]] of Object.entries(attributes)) {
    geometry.setAttribute(name, new Float32BufferAttribute(values, size));
  }
  return geometry;
}

/** Each face as a fan, with `rim` rising from 0 at its centre to 1 at its edges. */
export function bodyGeometry({ faces }: Solid): BufferGeometry {
  const fans = faces.flatMap(({ normal, centre, corners }) =>
    corners.map((corner, at) => ({
      normal,
      points: [centre, corner, corners[(at + 1) % corners.length]],
    })),
  );
  return geometryOf({
    position: [fans.flatMap(({ points }) => points.flat()), 3],
    normal: [fans.flatMap(({ normal }) => [...normal, ...normal, ...normal]), 3],
    rim: [fans.flatMap(() => [0, 1, 1]), 1],
  });
}

export function numeralGeometry(piece: Piece): BufferGeometry {
  const { solid } = piece;
  const { height, width, rise } = FITS[solid.sides];
  const readings = readingsOf(piece);
  const positions: number[] = [];

  function write(numeral: string, { centre, normal }: Face, top: Vector): void {
    const [ox, oy, oz] = plus(plus(centre, times(normal, LIFT)), times(top, rise));
    const [rx, ry, rz] = times(cross(top, normal), width);
    const [ux, uy, uz] = times(top, height);
    for (const [x, y] of trianglesOf(numeral)) {
      positions.push(ox + x * rx + y * ux, oy + x * ry + y * uy, oz + x * rz + y * uz);
    }
  }

  oppositeFaces(solid).forEach((opposite, index) => {
    const face = solid.faces[index];
    if (opposite >= 0) return write(readings[opposite], face, topOf(face, solid));
    // A D4 is read at its top corner, so each corner's numeral is on all three faces that meet there.
    for (const corner of face.corners) {
      const base = solid.faces.findIndex(({ normal }) => dot(normal, corner) < 0);
      write(readings[base], face, unit(minus(corner, face.centre)));
    }
  });
  return geometryOf({ position: [positions, 3] });
}
