declare module 'cubejs' {
  export default class Cube {
    /** Corner and edge permutations and orientations. */
    cp: number[];
    co: number[];
    ep: number[];
    eo: number[];
    static random(): Cube;
    static fromString(facelets: string): Cube;
    clone(): Cube;
    asString(): string;
    move(moves: string): Cube;
    isSolved(): boolean;
  }
}
