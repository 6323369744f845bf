import { Matrix4, Quaternion, Vector3 } from "three";

import type { Face } from "../physics/solids";
import { minus, unit } from "../physics/vector";
import { oppositeFaces, readingsOf, type Piece } from "../pieces";
import { topOf } from "./dieGeometry";

/** The rotation that takes the world's axes to a face's normal and one of its corners. */
function frameOf({ normal, centre, corners }: Face, corner: number): Quaternion {
  const out = new Vector3(...normal);
  const spoke = new Vector3(...unit(minus(corners[corner], centre)));
  const basis = new Matrix4().makeBasis(spoke, out.clone().cross(spoke), out);
  return new Quaternion().setFromRotationMatrix(basis);
}

/**
 * The symmetry of the die that makes it show its saved numeral when the throw leaves it on
 * `restingFace` in the attitude `resting`. The shape is unchanged by it, so the throw holds from
 * its first step and nothing snaps. Of several, it takes the one whose numeral is most upright.
 */
export function steeringFor(piece: Piece, restingFace: number, resting: Quaternion): Quaternion {
  const { solid } = piece;
  const base = readingsOf(piece).indexOf(piece.shows);
  const fromBase = frameOf(solid.faces[base], 0).invert();
  const landing = solid.faces[restingFace];
  // A kite maps onto another in only one way; a regular face, in as many as it has corners.
  const ways = solid.sides === 10 ? 1 : landing.corners.length;
  const symmetries = Array.from({ length: ways }, (_, corner) =>
    frameOf(landing, corner).multiply(fromBase),
  );

  const shownFace = solid.faces[oppositeFaces(solid)[base]];
  if (!shownFace) return symmetries[0];
  const towardsViewer = (symmetry: Quaternion): number =>
    new Vector3(...topOf(shownFace, solid)).applyQuaternion(symmetry).applyQuaternion(resting).z;
  return symmetries.reduce((best, each) =>
    towardsViewer(each) < towardsViewer(best) ? each : best,
  );
}
