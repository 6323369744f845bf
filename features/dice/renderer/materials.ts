import { MeshBasicMaterial, ShaderMaterial, Vector3, type Material } from "three";

import { toRgb } from "@/theme/color";
import { flatten } from "@/theme/contrast";
import type { Palette } from "@/theme/palette";

type Materials = Record<"body" | "numeral" | "shadow" | "floor" | "wall" | "wallSide", Material>;

function uniformOf(color: string): { value: Vector3 } {
  return { value: new Vector3(...toRgb(color)).divideScalar(255) };
}

/**
 * Scene lights would move a face to colours that nobody has checked. This shades it only between
 * two that its numerals are held against, and gives it an edge that stands out from the tray.
 */
function bodyMaterial({ fill, fillShaded, accentMark }: Palette): Material {
  return new ShaderMaterial({
    uniforms: { lit: uniformOf(fill), shaded: uniformOf(fillShaded), edge: uniformOf(accentMark) },
    vertexShader: `
      attribute float rim;
      varying float vRim;
      varying float vLight;
      void main() {
        vec3 facing = mat3(modelMatrix) * normal;
        vLight = clamp(pow(max(facing.y, 0.0), 8.0) + 0.2 * (facing.z - facing.x), 0.0, 1.0);
        vRim = rim;
        gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
      }`,
    fragmentShader: `
      uniform vec3 lit, shaded, edge;
      varying float vRim;
      varying float vLight;
      void main() {
        gl_FragColor = vec4(mix(mix(shaded, lit, vLight), edge, smoothstep(0.91, 0.95, vRim)), 1.0);
      }`,
  });
}

function shadowMaterial({ shadow }: Palette): Material {
  return new ShaderMaterial({
    transparent: true,
    depthWrite: false,
    uniforms: { tint: uniformOf(shadow) },
    vertexShader: `
      varying vec2 vOffset;
      void main() {
        vOffset = uv * 2.0 - 1.0;
        gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
      }`,
    fragmentShader: `
      uniform vec3 tint;
      varying vec2 vOffset;
      void main() {
        gl_FragColor = vec4(tint, 0.3 * (1.0 - smoothstep(0.3, 1.0, length(vOffset))));
      }`,
  });
}

export function materialsFor(palette: Palette): Materials {
  return {
    body: bodyMaterial(palette),
    shadow: shadowMaterial(palette),
    numeral: new MeshBasicMaterial({ color: palette.onFill }),
    floor: new MeshBasicMaterial({ color: palette.tray }),
    wall: new MeshBasicMaterial({ color: palette.trayWall }),
    wallSide: new MeshBasicMaterial({ color: flatten(palette.shadow, 0.25, palette.trayWall) }),
  };
}
