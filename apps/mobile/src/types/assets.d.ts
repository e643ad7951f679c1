declare module '*.wav' {
  const asset: number;
  export default asset;
}

/** Only a browser imports a font, and is given its address. */
declare module '*.ttf' {
  const url: string;
  export default url;
}
