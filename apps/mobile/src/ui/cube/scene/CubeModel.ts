import {
  FACES,
  FACE_NORMALS,
  LAYER_SHAPES,
  STICKER_PLACES,
  type Move,
  type Vector,
} from '@cube-timer/core/cube';
import { CUBE_BODY_FILL, STICKER_FILLS } from '@cube-timer/shared/tokens';
import { Group, Mesh, MeshBasicMaterial, MeshPhongMaterial, Vector3 } from 'three';
import { stickerFill } from '../sticker-look';
import { facing, type Orbit } from '../viewpoints';
import { arrowShape, pieceShape, stickerShape } from './shapes';

const STICKER_LIFT = 0.5;
const ARROW_LIFT = 1.53;
const OUTLINE_DROP = 0.01;
const FACE_SHOWS_FROM = 0.2;
const CENTRE_CORNER_RADIUS = 0.26;
const CORNER_RADIUS = 0.12;
/** By axis, the way that a curved arrow arches: over the part of its face that is nearest. */
const ARC_BULGES: readonly Vector[] = [
  [0, 1, 1],
  [1, 0, 1],
  [0, 1, 0],
];

const vector = (from: Vector): Vector3 => new Vector3(...from);

/** The cube as three.js objects. Pieces never change places: a finished turn repaints them. */
export class CubeModel {
  readonly root = new Group();
  private readonly layer = new Group();
  private readonly pieces = new Map<string, Group>();
  private readonly stickers: Mesh<ReturnType<typeof stickerShape>, MeshBasicMaterial>[];
  private readonly owned: { dispose(): void }[] = [];
  private readonly arrowShapes = new Map<string, ReturnType<typeof arrowShape>>();
  private readonly arrowFill = this.own(new MeshBasicMaterial({ color: STICKER_FILLS.W }));
  private readonly arrowEdge = this.own(new MeshBasicMaterial({ color: CUBE_BODY_FILL }));
  private readonly arrows = new Group();

  constructor() {
    const body = this.own(pieceShape());
    const plastic = this.own(
      new MeshPhongMaterial({ color: CUBE_BODY_FILL, specular: '#3A3A3A', shininess: 24 }),
    );
    const square = this.own(stickerShape(CORNER_RADIUS));
    const round = this.own(stickerShape(CENTRE_CORNER_RADIUS));
    this.stickers = STICKER_PLACES.map(({ position, normal }, index) => {
      const piece = this.pieces.get(`${position}`) ?? new Group().add(new Mesh(body, plastic));
      this.pieces.set(`${position}`, piece);
      piece.position.set(...position);
      const sticker = new Mesh(index % 9 === 4 ? round : square, this.own(new MeshBasicMaterial()));
      sticker.lookAt(...normal);
      sticker.position.copy(vector(normal).multiplyScalar(STICKER_LIFT));
      piece.add(sticker);
      return sticker;
    });
    this.root.add(this.layer.add(this.arrows), ...this.pieces.values());
  }

  paint(stickers: string): void {
    this.stickers.forEach(({ material }, index) =>
      material.color.set(stickerFill(stickers[index])),
    );
  }

  face({ yawRad, pitchRad }: Orbit): void {
    this.root.rotation.set(pitchRad, yawRad, 0);
  }

  /** Holds the move's layer `share` of the way through its turn. */
  turn(move: Move | undefined, share: number): void {
    this.layer.rotation.set(0, 0, 0);
    if (!move) return;
    const { axis, slices, sense } = LAYER_SHAPES[move.layer];
    for (const piece of this.pieces.values()) {
      const parent = slices.includes(piece.position.getComponent(axis)) ? this.layer : this.root;
      if (piece.parent !== parent) parent.add(piece);
    }
    const angleRad = (-move.turns * sense * share * Math.PI) / 2;
    this.layer.setRotationFromAxisAngle(new Vector3().setComponent(axis, 1), angleRad);
  }

  /**
   * A curved arrow lies on the turning face when that shows. Straight ones run along the layer's
   * sides, the way that the fingers push it, so a hidden back or bottom can be followed too.
   */
  point(move: Move | undefined, from: Orbit): void {
    this.arrows.clear();
    if (!move) return;
    const { axis, slices, sense } = LAYER_SHAPES[move.layer];
    const heads = Math.abs(move.turns);
    const spin = new Vector3().setComponent(axis, -Math.sign(move.turns) * sense);
    const shown = FACES.map((face) => FACE_NORMALS[face])
      .filter((normal) => facing(from, normal) > FACE_SHOWS_FROM)
      .sort((a, b) => facing(from, b) - facing(from, a));
    const turningFace = shown.find(
      (normal) => slices.length === 1 && slices[0] !== 0 && normal[axis] === slices[0],
    );
    if (turningFace) {
      const bulge = vector(ARC_BULGES[axis]).normalize();
      this.addArrow(
        true,
        heads,
        vector(turningFace),
        spin.clone().cross(bulge),
        bulge,
        new Vector3(),
      );
      if (turningFace === shown[0]) return;
    }
    const sides = shown.filter((normal) => normal[axis] === 0).map(vector);
    for (const out of turningFace || slices.length > 1 ? sides.slice(0, 1) : sides) {
      const along = spin.clone().cross(out);
      for (const slice of slices) {
        const offset = new Vector3().setComponent(axis, slice);
        this.addArrow(false, heads, out, along, out.clone().cross(along), offset);
      }
    }
  }

  dispose(): void {
    for (const resource of this.owned) resource.dispose();
  }

  private addArrow(
    curved: boolean,
    heads: number,
    out: Vector3,
    along: Vector3,
    across: Vector3,
    offset: Vector3,
  ): void {
    for (const outline of [true, false]) {
      const key = `${curved} ${heads} ${outline}`;
      const shape = this.arrowShapes.get(key) ?? this.own(arrowShape({ curved, heads, outline }));
      this.arrowShapes.set(key, shape);
      const arrow = new Mesh(shape, outline ? this.arrowEdge : this.arrowFill);
      const lift = ARROW_LIFT - (outline ? OUTLINE_DROP : 0);
      // An anticlockwise arc is the mirror image, which position and rotation alone can't make.
      arrow.matrixAutoUpdate = false;
      arrow.matrix
        .makeBasis(along, across, out)
        .setPosition(offset.clone().addScaledVector(out, lift));
      this.arrows.add(arrow);
    }
  }

  private own<Resource extends { dispose(): void }>(resource: Resource): Resource {
    this.owned.push(resource);
    return resource;
  }
}
