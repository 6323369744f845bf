import {
  BoxGeometry,
  Color,
  Group,
  Mesh,
  PerspectiveCamera,
  PlaneGeometry,
  Quaternion,
  Scene,
  type BufferGeometry,
} from "three";

import type { Palette } from "@/theme/palette";

import type { Tray } from "../physics/contacts";
import { POSE_SIZE, type Throw } from "../physics/throw";
import type { Piece } from "../pieces";
import { bodyGeometry, numeralGeometry } from "./dieGeometry";
import { materialsFor } from "./materials";
import { steeringFor } from "./steering";

const WALL = { height: 0.5, thickness: 3 };
const FIELD_OF_VIEW = 20;
/** From straight overhead, in radians. */
const TILT = 0.16;
/** How much of the walls shows round the floor. */
const MARGIN = 1.07;

export type TrayScene = {
  scene: Scene;
  camera: PerspectiveCamera;
  /** Lays out a throw's tray and dice, each steered to its saved numeral. */
  setThrow: (pieces: readonly Piece[], thrown: Throw) => void;
  /** Poses the dice at a step of that throw, for a view of this shape. */
  showStep: (step: number, aspect: number) => void;
  dispose: () => void;
};

/** Shapes outlive scenes, since numerals take a while to build. Only their GPU copies are released. */
const geometries = new Map<string, BufferGeometry>();

function shared(key: string, build: () => BufferGeometry): BufferGeometry {
  const geometry = geometries.get(key) ?? build();
  geometries.set(key, geometry);
  return geometry;
}

function aim(camera: PerspectiveCamera, { halfWidth, halfDepth }: Tray, aspect: number): void {
  const distance =
    (MARGIN * Math.max(halfDepth, halfWidth / aspect)) / Math.tan((FIELD_OF_VIEW * Math.PI) / 360);
  camera.position.set(0, WALL.height + distance * Math.cos(TILT), distance * Math.sin(TILT));
  camera.lookAt(0, WALL.height, 0);
  // A tight depth range keeps numerals in front of their faces with a phone's 16-bit depth buffer.
  Object.assign(camera, {
    aspect,
    near: distance * 0.5,
    far: distance * 1.4,
  }).updateProjectionMatrix();
}

export function createTrayScene(palette: Palette): TrayScene {
  const materials = materialsFor(palette);
  const scene = Object.assign(new Scene(), { background: new Color(palette.trayWall) });
  const camera = new PerspectiveCamera(FIELD_OF_VIEW);
  const sheet = shared("sheet", () => new PlaneGeometry(2, 2).rotateX(-Math.PI / 2));
  const block = shared("block", () => new BoxGeometry(2, 2, 2));
  let current: { thrown: Throw; dice: { die: Group; shadow: Mesh; radius: number }[] } | undefined;

  function addTray({ halfWidth, halfDepth }: Tray): void {
    const floor = new Mesh(sheet, materials.floor);
    floor.scale.set(halfWidth, 1, halfDepth);
    scene.add(floor);
    for (const [x, z] of [
      [1, 0],
      [-1, 0],
      [0, 1],
      [0, -1],
    ]) {
      const { height, thickness } = WALL;
      // A box's third face is its top.
      const sides = Array.from({ length: 6 }, (_, face) =>
        face === 2 ? materials.wall : materials.wallSide,
      );
      const wall = new Mesh(block, sides);
      wall.position.set(x * (halfWidth + thickness), 0, z * (halfDepth + thickness));
      wall.scale.set(x ? thickness : halfWidth, height, z ? thickness : halfDepth + 2 * thickness);
      scene.add(wall);
    }
  }

  function addDie(piece: Piece, steering: Quaternion): Group {
    const { solid, numerals } = piece;
    const body = new Mesh(
      shared(`body ${solid.sides}`, () => bodyGeometry(solid)),
      materials.body,
    );
    const print = new Mesh(
      shared(`numerals ${numerals.join()}`, () => numeralGeometry(piece)),
      materials.numeral,
    );
    body.add(print).quaternion.copy(steering);
    const die = Object.assign(new Group(), { name: "die" }).add(body);
    scene.add(die);
    return die;
  }

  return {
    scene,
    camera,
    setThrow(pieces, thrown) {
      scene.clear();
      addTray(thrown.tray);
      const dice = pieces.map((piece, index) => {
        const last = ((thrown.steps - 1) * pieces.length + index) * POSE_SIZE;
        const resting = new Quaternion().fromArray(thrown.poses, last + 3);
        const shadow = new Mesh(sheet, materials.shadow);
        scene.add(shadow);
        return {
          die: addDie(piece, steeringFor(piece, thrown.restingFaces[index], resting)),
          shadow,
          radius: piece.solid.radius,
        };
      });
      current = { thrown, dice };
    },
    showStep(step, aspect) {
      if (!current) return;
      const { thrown, dice } = current;
      aim(camera, thrown.tray, aspect);
      dice.forEach(({ die, shadow, radius }, index) => {
        const at = (step * dice.length + index) * POSE_SIZE;
        const { x, y, z } = die.position.fromArray(thrown.poses, at);
        die.quaternion.fromArray(thrown.poses, at + 3);
        shadow.position.set(x + 0.15 * y, 0.02, z + 0.1 * y);
        shadow.scale.setScalar(radius * 1.15 + 0.1 * y);
      });
    },
    dispose() {
      geometries.forEach((geometry) => geometry.dispose());
      Object.values(materials).forEach((material) => material.dispose());
    },
  };
}
